import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fieldRules } from '../../api/generated/fieldRules';
import { AppText } from '../../components/AppText';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { convertFromKm, convertToKm } from '../../domain/distance';
import { getDayDetails } from '../../domain/logbook/dayDetails';
import type { LogDate } from '../../domain/logDay';
import { trimToUndefined } from '../../domain/text';
import { parseTypedNumber } from '../../domain/typedNumber';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormat } from '../../hooks/useFormat';
import { useLocale } from '../../hooks/useLocale';
import { useUserServices } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppSelector } from '../../store/hooks';
import { selectLogRecords } from '../../store/logDaySelectors';
import { selectDistanceKm } from '../../store/trackingSelectors';
import { SignedDayNotice } from './components/SignedDayNotice';

const rules = fieldRules.LogDayDetails;

export function LogDayFieldsScreen({ route }: StaticScreenProps<{ date: LogDate }>): ReactNode {
  const { date } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const locale = useLocale();
  const { outbox } = useUserServices();
  const unit = useAppSelector(state => state.preferences.distanceUnit);
  const gpsDistanceKm = useAppSelector(state => selectDistanceKm(state, date));
  const details = getDayDetails(useAppSelector(selectLogRecords), date);
  const form = useForm({
    defaultValues: {
      trailer: details.trailer ?? '',
      shippingDocument: details.shippingDocument ?? '',
      coDriver: details.coDriver ?? '',
      truck: details.truck ?? '',
      distance:
        details.distanceKm === undefined
          ? ''
          : String(Math.round(convertFromKm(details.distanceKm, unit))),
    },
  });
  const parseDistanceKm = (text: string): number | undefined => {
    const typed = parseTypedNumber(text, locale, 1);
    return 'value' in typed ? convertToKm(typed.value, unit) : undefined;
  };
  const validateDistance = (text: string): string | undefined => {
    const { minimum, maximum } = rules.distanceKm;
    const distanceKm = parseDistanceKm(text);
    const isValid =
      text.trim() === '' ||
      (distanceKm !== undefined && distanceKm >= minimum && distanceKm <= maximum);
    return isValid
      ? undefined
      : t('logbook.fields.distanceInvalid', { maximum: Math.floor(convertFromKm(maximum, unit)) });
  };
  const { isDirty } = form.formState;
  const leaveScreen = useDiscardGuard(isDirty);
  const submission = useSubmit(form, async values => {
    if (isDirty) {
      await outbox.enqueue('logDayDetails', {
        date,
        trailer: trimToUndefined(values.trailer),
        shippingDocument: trimToUndefined(values.shippingDocument),
        coDriver: trimToUndefined(values.coDriver),
        truck: trimToUndefined(values.truck),
        distanceKm: parseDistanceKm(values.distance),
      });
    }
    leaveScreen();
  });
  return (
    <FormScreen
      title={t('logbook.fields.title')}
      subtitle={format.logDate(date)}
      submitLabel={t('common.save')}
      submission={submission}
    >
      <SignedDayNotice date={date} />
      <AppText color="muted">{t('logbook.fields.carryOver')}</AppText>
      <FormTextField
        control={form.control}
        name="trailer"
        rule={rules.trailer}
        kind="identifier"
        label={t('logbook.fields.trailer')}
      />
      <FormTextField
        control={form.control}
        name="shippingDocument"
        rule={rules.shippingDocument}
        label={t('logbook.fields.shippingDocument')}
        hint={t('logbook.fields.shippingDocumentHint')}
      />
      <FormTextField
        control={form.control}
        name="coDriver"
        rule={rules.coDriver}
        autoCapitalize="words"
        label={t('logbook.fields.coDriver')}
      />
      <FormTextField
        control={form.control}
        name="truck"
        rule={rules.truck}
        kind="identifier"
        label={t('logbook.fields.otherTruck')}
        hint={t('logbook.fields.otherTruckHint')}
      />
      <FormTextField
        control={form.control}
        name="distance"
        validate={validateDistance}
        kind="decimal"
        label={t('logbook.fields.typedDistance', { unit })}
        hint={
          gpsDistanceKm > 0
            ? t('logbook.fields.gpsDistance', { distance: format.distance(gpsDistanceKm) })
            : t('logbook.fields.noGpsDistance')
        }
      />
    </FormScreen>
  );
}
