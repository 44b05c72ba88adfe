import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/Card';
import { Field } from '../../../components/form/Field';
import { TextBox } from '../../../components/form/TextBox';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { getMaxOdometer } from '../../../domain/inspections/odometer';
import { joinDetails } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../store/hooks';
import type { InspectionFlow } from '../useInspectionFlow';
import { StepScreen } from './StepScreen';

export function OdometerStep({ flow }: { flow: InspectionFlow }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useAppSelector(state => state.preferences.distanceUnit);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const { draft, odometer, lastReading } = flow;
  const label = t('inspections.odometer.label', { unit });
  const maximum = `${format.number(getMaxOdometer(unit))} ${unit}`;
  const errorText =
    isErrorVisible && 'error' in odometer
      ? t(`inspections.odometer.errors.${odometer.error}`, { maximum })
      : undefined;
  const odometerKm = 'error' in odometer ? undefined : odometer.odometerKm;
  const isLower = odometerKm !== undefined && odometerKm < (lastReading?.odometerKm ?? 0);
  const handleNext = (): void =>
    odometerKm === undefined ? setIsErrorVisible(true) : flow.goForward();
  return (
    <StepScreen flow={flow} onAction={handleNext}>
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
          onChangeText={odometerText => flow.edit({ odometerText })}
          onSubmitEditing={handleNext}
        />
      </Field>
      {lastReading && (
        <RowGroup>
          <ListRow
            icon="time-outline"
            tone={isLower ? 'warning' : 'neutral'}
            title={format.distance(lastReading.odometerKm)}
            subtitle={joinDetails(
              t('inspections.odometer.lastReading'),
              format.dateTime(lastReading.signedAt),
            )}
          />
        </RowGroup>
      )}
      {isLower && (
        <AppText variant="caption" tone="warning">
          {t('inspections.odometer.lower')}
        </AppText>
      )}
    </StepScreen>
  );
}
