import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Kudos } from '../../../api/generated/endpoints';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { joinDetails } from '../../../domain/text';
import { MINUTE_SECONDS } from '../../../domain/time';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useAccount } from '../../../hooks/useServices';

export function KudosRow({ kudos }: { kudos: Kudos }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE_SECONDS);
  const isOwn = kudos.driverId === useAccount().user.id;
  const senderName = kudos.senderName ?? t('common.roles.manager');
  return (
    <ListRow
      icon="heart"
      tone="danger"
      title={kudos.text}
      subtitle={joinDetails(
        isOwn
          ? senderName
          : t('rewards.kudos.fromTo', { senderName, driverName: kudos.driverName }),
        format.timeAgo(kudos.createdAt, now),
      )}
      trailing={<Chip tone="success" label={`+${kudos.points}`} />}
    />
  );
}
