import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { ErrorState, Skeleton } from '../../../components/States';
import { useUserServices } from '../../../hooks/useServices';
import { hasPin } from '../../../services/pin';
import { PasswordStep } from './PasswordStep';
import { CreatePinStep, EnterPinStep } from './PinSteps';

type Step = 'enter' | 'password' | 'create';

type Props = {
  purpose: 'lock' | 'unlock' | 'change' | 'view';
  /** Runs once the PIN is entered or, after a change or a reset, chosen. */
  onAccepted(): Promise<void>;
  onClose(): void;
};

/** Asks for the PIN. A user with none chooses one, and one who forgot it gives the account password first. */
export function PinSheet({ purpose, onAccepted, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useUserServices();
  const [step, setStep] = useState<Step>();
  const [readError, setReadError] = useState<unknown>();
  useEffect(() => {
    // Whoever holds a locked phone must not be able to choose a first PIN.
    const stepWithoutPin = purpose === 'unlock' ? 'password' : 'create';
    if (!readError) {
      hasPin(services).then(isSet => setStep(isSet ? 'enter' : stepWithoutPin), setReadError);
    }
  }, [services, purpose, readError]);

  return (
    <Sheet title={t(`report.pin.steps.${step ?? 'enter'}`)} onClose={onClose}>
      {!step &&
        (readError ? (
          <ErrorState error={readError} onRetry={() => setReadError(undefined)} />
        ) : (
          <Skeleton rowCount={2} />
        ))}
      {step === 'enter' && (
        <>
          <EnterPinStep
            explanation={t(`report.pin.purposes.${purpose}`)}
            onVerified={purpose === 'change' ? async () => setStep('create') : onAccepted}
          />
          <Button
            variant="text"
            label={t('report.pin.forgot')}
            onPress={() => setStep('password')}
          />
        </>
      )}
      {step === 'password' && <PasswordStep onVerified={() => setStep('create')} />}
      {step === 'create' && <CreatePinStep onSaved={onAccepted} />}
    </Sheet>
  );
}
