import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { Column, Row } from '../../components/Layout';
import { SwitchRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { DUTY_STATUSES } from '../../domain/hos/limits';
import { resolveTimeOnDate } from '../../domain/logbook/editRules';
import { joinDetails } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { useAccount } from '../../hooks/useServices';
import { describeTimezone } from '../../i18n/timezones';
import { EditReasonField, RemarkFields } from './components/RemarkFields';
import { SignedDayNotice } from './components/SignedDayNotice';
import { useDutyEditForm, type DutyEditParams } from './useDutyEditForm';

const MARK_DIRTY = { shouldDirty: true };

export function DutyEditScreen({ route }: StaticScreenProps<DutyEditParams>): ReactNode {
  const { date } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const { timezone } = useAccount().fleet;
  const { form, submission, isToday, violation } = useDutyEditForm(route.params);
  const values = form.watch();
  const bounds =
    isToday && values.reachesPresent ? (['start'] as const) : (['start', 'end'] as const);
  return (
    <FormScreen
      title={t(isToday ? 'logbook.edit.correctToday' : 'logbook.edit.addOffDuty')}
      subtitle={joinDetails(format.logDate(date), describeTimezone(t, timezone))}
      submitLabel={t('logbook.edit.save')}
      submission={submission}
    >
      <SignedDayNotice date={date} />
      {isToday ? (
        <SegmentedControl
          segments={DUTY_STATUSES.map(status => ({
            value: status,
            label: t(`common.statuses.${status}`),
          }))}
          selectedValue={values.status}
          onSelect={status => form.setValue('status', status, MARK_DIRTY)}
        />
      ) : (
        <AppText color="muted">{t('logbook.edit.pastDayRule')}</AppText>
      )}
      <Row align="flex-start">
        {bounds.map(bound => (
          <Column key={bound} fill>
            <DateTimeField
              mode="time"
              label={t(`logbook.edit.${bound}`)}
              value={values[bound]}
              onChange={picked =>
                form.setValue(bound, resolveTimeOnDate(picked, bound, date, timezone), MARK_DIRTY)
              }
            />
          </Column>
        ))}
      </Row>
      {violation && (
        <AppText variant="caption" tone="danger" role="alert">
          {t(`logbook.edit.${violation}`)}
        </AppText>
      )}
      {isToday && (
        <RowGroup>
          <SwitchRow
            title={t('logbook.edit.untilNow')}
            subtitle={t('logbook.edit.untilNowHint')}
            isOn={values.reachesPresent}
            onChange={isOn => form.setValue('reachesPresent', isOn, MARK_DIRTY)}
          />
        </RowGroup>
      )}
      <EditReasonField control={form.control} />
      <RemarkFields control={form.control} />
    </FormScreen>
  );
}
