import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { StackHeader } from '../../../components/Headers';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/Progress';
import { Screen } from '../../../components/Screen';
import { joinDetails } from '../../../domain/text';
import type { InspectionFlow } from '../useInspectionFlow';

type Props = PropsWithChildren<{
  flow: InspectionFlow;
  /** Follows the unit number in the header. */
  detail?: string;
  /** How much of the current step is done. */
  fraction?: number;
  actionLabel?: string;
  /** What is missing. It disables the action and replaces its label. */
  blockerLabel?: string;
  onAction(): void;
  isLoading?: boolean;
  isScrollable?: boolean;
}>;

/** The frame of each step: the header, one progress bar per step, and the main action. */
export function StepScreen({ flow, fraction = 0.5, blockerLabel, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const { draft, steps, vehicle } = flow;
  const stepIndex = steps.indexOf(draft.step);
  const header = (
    <>
      <StackHeader
        title={t(`inspections.titles.${draft.type}`)}
        subtitle={joinDetails(
          vehicle && t('common.unit', { unitNo: vehicle.unitNo }),
          props.detail,
        )}
      />
      <Row gap="xs">
        {steps.map((step, index) => (
          <Column key={step} fill>
            <ProgressBar fraction={stepIndex + fraction - index} />
          </Column>
        ))}
      </Row>
    </>
  );
  const footer = (
    <Row gap="sm">
      {stepIndex > 0 && (
        <IconButton
          icon="arrow-back"
          accessibilityLabel={t('inspections.previousStep')}
          onPress={flow.goBack}
        />
      )}
      <Button
        fill
        label={blockerLabel ?? props.actionLabel ?? t('common.next')}
        isDisabled={blockerLabel !== undefined}
        isLoading={props.isLoading}
        onPress={props.onAction}
      />
    </Row>
  );
  return (
    <Screen header={header} footer={footer} isScrollable={props.isScrollable}>
      {props.children}
    </Screen>
  );
}
