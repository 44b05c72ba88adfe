import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Field } from '../../../components/form/Field';
import { TextBox } from '../../../components/form/TextBox';
import { SectionTitle } from '../../../components/SectionTitle';
import { getMaxOdometer } from '../../../domain/inspections/odometer';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../store/hooks';
import { LastReadingCard } from '../components/LastReadingCard';
import type { InspectionFlow } from '../useInspectionFlow';
import { StepScreen } from './StepScreen';

export function OdometerStep({ flow }: { flow: InspectionFlow }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useAppSelector(state => state.preferences.distanceUnit);
  // Errors and the warning wait for Next, since each reading starts out too low as it is typed.
  const [submittedText, setSubmittedText] = useState<string>();
  const { draft, odometer, lastReading } = flow;
  const isSubmitted = submittedText === draft.odometerText;
  const label = t('inspections.odometer.label', { unit });
  const maximum = `${format.number(getMaxOdometer(unit))} ${unit}`;
  const errorText =
    isSubmitted && 'error' in odometer
      ? t(`inspections.odometer.errors.${odometer.error}`, { maximum })
      : undefined;
  const odometerKm = 'error' in odometer ? undefined : odometer.odometerKm;
  const isLower = odometerKm !== undefined && odometerKm < (lastReading?.odometerKm ?? 0);
  const isWarningVisible = isSubmitted && isLower;
  const canContinue = odometerKm !== undefined && (!isLower || isSubmitted);
  const handleNext = (): void =>
    canContinue ? flow.goForward() : setSubmittedText(draft.odometerText);
  return (
    <StepScreen
      flow={flow}
      actionLabel={isWarningVisible ? t('inspections.odometer.confirm') : undefined}
      onAction={handleNext}
    >
      <SectionTitle>{t('inspections.odometer.title')}</SectionTitle>
      <Field
        label={label}
        errorText={errorText}
        hint={lastReading ? undefined : t('inspections.odometer.noReading')}
      >
        <TextBox
          kind="integer"
          icon="speedometer-outline"
          accessibilityLabel={label}
          value={draft.odometerText}
          maxLength={20}
          isInvalid={errorText !== undefined}
          onChangeText={odometerText => flow.updateDraft({ odometerText })}
          onSubmitEditing={handleNext}
        />
      </Field>
      {lastReading && (
        <LastReadingCard reading={lastReading} tone={isWarningVisible ? 'warning' : 'neutral'} />
      )}
      {isWarningVisible && (
        <AppText variant="caption" tone="warning" role="alert">
          {t('inspections.odometer.lower')}
        </AppText>
      )}
    </StepScreen>
  );
}
