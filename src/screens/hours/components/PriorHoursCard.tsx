import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { canEnterPriorHours } from '../../../domain/logbook/priorHours';
import { useAction } from '../../../hooks/useAction';
import { useLocalValue } from '../../../hooks/useLocalValue';
import { useNow } from '../../../hooks/useNow';
import { useAccount, useUserServices } from '../../../hooks/useServices';
import type { LocalValueKey } from '../../../services/LocalValues';
import { useAppSelector } from '../../../store/hooks';
import { selectPriorHoursItems } from '../../../store/logbookSelectors';

const IS_DISMISSED: LocalValueKey<boolean> = { name: 'isPriorHoursCardDismissed' };

/** Offers a new driver the previous-7-days form, until it is filled in, dismissed or too late to matter. */
export function PriorHoursCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, fleet } = useAccount();
  const { localValues } = useUserServices();
  const { run } = useAction();
  const now = useNow(60);
  const isDismissed = useLocalValue(IS_DISMISSED);
  const isEntered = useAppSelector(state => selectPriorHoursItems(state).length > 0);
  if (isDismissed || isEntered || !canEnterPriorHours(user.createdAt, fleet.timezone, now)) {
    return null;
  }
  return (
    <Card padding="xs" gap="none">
      <ListRow
        icon="calendar-outline"
        tone="violet"
        title={t('logbook.prior.cardTitle')}
        subtitle={t('logbook.prior.cardMessage')}
        trailing={
          <IconButton
            icon="close"
            variant="plain"
            accessibilityLabel={t('logbook.prior.skip')}
            onPress={() => run(() => localValues.set(IS_DISMISSED, true))}
          />
        }
      />
      <Button
        variant="text"
        label={t('logbook.prior.enter')}
        onPress={() => navigation.navigate('PriorHours')}
      />
    </Card>
  );
}
