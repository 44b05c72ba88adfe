import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DutyStatus } from '../../api/generated/endpoints';
import { DUTY_STATUSES } from '../../domain/hos/limits';
import { useAppSelector } from '../../store/hooks';
import { selectDutyStatus } from '../../store/logbookSelectors';
import { dutyIcons } from '../../theme/dutyIcons';
import { dutyColors } from '../../theme/tokens';
import { ChoiceSheet } from '../ChoiceList';

type Props = { onSelect(status: DutyStatus): void; onClose(): void };

export function StatusSheet(props: Props): ReactNode {
  const { t } = useTranslation();
  const currentStatus = useAppSelector(selectDutyStatus);
  const choices = DUTY_STATUSES.map(status => ({
    value: status,
    label: t(`common.statuses.${status}`),
    description: t(`hours.statusHints.${status}`),
    icon: dutyIcons[status],
    tone: dutyColors[status].tone,
  }));
  return (
    <ChoiceSheet
      title={t('hours.changeStatus')}
      choices={choices}
      selectedValue={currentStatus}
      {...props}
    />
  );
}
