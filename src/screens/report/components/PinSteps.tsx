import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { CodeInput } from '../../../components/form/CodeInput';
import type { UnixSeconds } from '../../../domain/time';
import { useAction } from '../../../hooks/useAction';
import { useNow } from '../../../hooks/useNow';
import { useUserServices } from '../../../hooks/useServices';
import { PIN_LENGTH, setPin, verifyPin } from '../../../services/pin';

type PinInputProps = { label: string; errorText?: string; onComplete(pin: string): Promise<void> };

/** Submits as soon as the last digit is typed, and then empties itself. */
function PinInput({ label, errorText, onComplete }: PinInputProps): ReactNode {
  const { t } = useTranslation();
  const { run, isRunning } = useAction();
  const [pin, setTypedPin] = useState('');
  const handleChange = async (text: string): Promise<void> => {
    if (isRunning) {
      return;
    }
    setTypedPin(text);
    if (text.length === PIN_LENGTH) {
      await run(() => onComplete(text));
      setTypedPin('');
    }
  };
  return (
    <CodeInput
      kind="pin"
      length={PIN_LENGTH}
      autoFocus
      label={label}
      hint={isRunning ? t('report.pin.checking') : undefined}
      errorText={isRunning ? undefined : errorText}
      value={pin}
      onChange={handleChange}
    />
  );
}

type EnterProps = { explanation: string; onVerified(): Promise<void> };

export function EnterPinStep({ explanation, onVerified }: EnterProps): ReactNode {
  const { t } = useTranslation();
  const services = useUserServices();
  const now = useNow(1);
  const [refusal, setRefusal] = useState<{ retryAt?: UnixSeconds }>();
  const checkPin = async (pin: string): Promise<void> => {
    const check = await verifyPin(services, pin);
    if (check.isCorrect) {
      await onVerified();
    } else {
      services.native.playHaptic('warning');
      setRefusal(check);
    }
  };
  const describeRefusal = ({ retryAt }: { retryAt?: UnixSeconds }): string | undefined => {
    if (retryAt === undefined) {
      return t('report.pin.wrong');
    }
    return retryAt > now ? t('report.pin.wait', { count: retryAt - now }) : undefined;
  };
  return (
    <>
      <AppText color="muted">{explanation}</AppText>
      <PinInput
        label={t('report.pin.label')}
        errorText={refusal && describeRefusal(refusal)}
        onComplete={checkPin}
      />
    </>
  );
}

export function CreatePinStep({ onSaved }: { onSaved(): Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const services = useUserServices();
  const [firstPin, setFirstPin] = useState<string>();
  const [isMismatched, setIsMismatched] = useState(false);
  const handleComplete = async (pin: string): Promise<void> => {
    if (pin === firstPin) {
      await setPin(services, pin);
      await onSaved();
    } else {
      setIsMismatched(firstPin !== undefined);
      setFirstPin(firstPin === undefined ? pin : undefined);
    }
  };
  return (
    <>
      <AppText color="muted">{t('report.pin.createExplanation')}</AppText>
      <PinInput
        label={t(firstPin ? 'report.pin.repeatLabel' : 'report.pin.newLabel')}
        errorText={isMismatched ? t('report.pin.mismatch') : undefined}
        onComplete={handleComplete}
      />
    </>
  );
}
