import type { ReactNode } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { TextBox } from '../../components/form/TextBox';
import { Column, Row } from '../../components/Layout';
import { listPriorDates, parseOnDutyMinutes } from '../../domain/logbook/priorHours';
import type { LogDate } from '../../domain/logDay';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormat } from '../../hooks/useFormat';
import { useAccount, useUserServices } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppSelector } from '../../store/hooks';
import { selectLogbook } from '../../store/logbookSelectors';

type TypedDuration = { hours: string; minutes: string };
type Values = Record<LogDate, TypedDuration>;

const UNITS = ['hours', 'minutes'] as const;

function formatTypedDuration(totalMinutes?: number): TypedDuration {
  return totalMinutes
    ? { hours: String(Math.floor(totalMinutes / 60)), minutes: String(totalMinutes % 60) }
    : { hours: '', minutes: '' };
}

function PriorDayRow({ control, date }: { control: Control<Values>; date: LogDate }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useAccount().fleet;
  const dateLabel = useFormat().logDate(date);
  const { field, fieldState } = useController({
    control,
    name: date,
    rules: {
      validate: typed => parseOnDutyMinutes(typed as TypedDuration, date, timezone) !== undefined,
    },
  });
  const typed = field.value as TypedDuration;
  return (
    <Column gap="xs">
      <Row gap="sm">
        <AppText variant="strong" style={styles.date}>
          {dateLabel}
        </AppText>
        {UNITS.map(unit => (
          <View key={unit} style={styles.input}>
            <TextBox
              kind="integer"
              maxLength={2}
              placeholder="0"
              accessibilityLabel={`${dateLabel}, ${t(`logbook.prior.${unit}`)}`}
              isInvalid={fieldState.invalid}
              value={typed[unit]}
              onChangeText={text => field.onChange({ ...typed, [unit]: text })}
            />
          </View>
        ))}
      </Row>
      {fieldState.invalid && (
        <AppText variant="caption" tone="danger" role="alert">
          {t('logbook.prior.invalid')}
        </AppText>
      )}
    </Column>
  );
}

export function PriorHoursScreen(): ReactNode {
  const { t } = useTranslation();
  const { user, fleet } = useAccount();
  const { outbox } = useUserServices();
  const { priorDays } = useAppSelector(selectLogbook);
  const dates = listPriorDates(user.createdAt, fleet.timezone).reverse();
  const form = useForm<Values>({
    defaultValues: Object.fromEntries(
      dates.map(date => [
        date,
        formatTypedDuration(priorDays.find(day => day.date === date)?.onDutyMinutes),
      ]),
    ),
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmit(form, async values => {
    const days = dates.map(date => ({
      date,
      onDutyMinutes: parseOnDutyMinutes(values[date], date, fleet.timezone) ?? 0,
    }));
    await outbox.enqueue('priorHours', { days });
    leaveScreen();
  });
  return (
    <FormScreen
      title={t('logbook.prior.title')}
      submitLabel={t('common.save')}
      submission={submission}
    >
      <AppText color="muted">{t('logbook.prior.explanation')}</AppText>
      <Card gap="sm">
        <Row gap="sm" justify="flex-end" aria-hidden>
          {UNITS.map(unit => (
            <AppText key={unit} variant="label" maxFontSizeMultiplier={1.3} style={styles.input}>
              {t(`logbook.prior.${unit}`)}
            </AppText>
          ))}
        </Row>
        {dates.map(date => (
          <PriorDayRow key={date} control={form.control} date={date} />
        ))}
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ date: { flex: 1 }, input: { width: 76 } });
