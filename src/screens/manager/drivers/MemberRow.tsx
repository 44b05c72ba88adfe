import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../api/generated/endpoints';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';

/** A manager or a former driver, who has no live status. */
export function MemberRow({ user, onPress }: { user: User; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={user.displayName} />}
      title={user.displayName}
      subtitle={user.deletionRequestedAt ? t('drivers.deletionRequested') : user.email}
      chip={
        user.active
          ? { tone: 'info', label: t(`common.roles.${user.role}`) }
          : { label: t('console.members.deactivated') }
      }
      onPress={onPress}
    />
  );
}
