import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { TabHeader } from '../../components/Headers';
import { Row } from '../../components/Layout';
import { TintedIcon } from '../../components/TintedIcon';
import { useAction } from '../../hooks/useAction';
import { useBackButton } from '../../hooks/useBackButton';
import { useUserServices } from '../../hooks/useServices';
import { callEmergencyNumber, EMERGENCY_NUMBER } from '../../services/sos/callEmergencyNumber';
import { OFFICER_LOCK } from '../../store/officerLockSelectors';
import { PinSheet } from './components/PinSheet';
import { ReportFrame } from './components/ReportFrame';

/** The only screen while the officer lock is on. */
export function LockedReportScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useUserServices();
  const confirm = useConfirm();
  const { run } = useAction();
  const [isAskingForPin, setIsAskingForPin] = useState(false);
  // Back would otherwise close the app, and show the officer the rest of the phone.
  useBackButton();

  const handleEmergency = async (): Promise<void> => {
    const question = {
      title: t('report.emergency.title'),
      message: t('report.emergency.message'),
      confirmLabel: t('report.emergency.call'),
      isDestructive: true,
    };
    if (await confirm(question)) {
      await run(() => callEmergencyNumber(services));
    }
  };
  const footer = (
    <Row gap="sm">
      <Button
        variant="danger"
        icon="call"
        label={t('sos.callNumber', { number: EMERGENCY_NUMBER })}
        onPress={handleEmergency}
      />
      <Button
        fill
        icon="lock-open"
        label={t('report.unlock')}
        onPress={() => setIsAskingForPin(true)}
      />
    </Row>
  );
  return (
    <>
      <ReportFrame
        renderHeader={text => (
          <TabHeader {...text} action={<TintedIcon icon="lock-closed" tone="neutral" />} />
        )}
        footer={footer}
      />
      {isAskingForPin && (
        <PinSheet
          purpose="unlock"
          onAccepted={() => services.localValues.remove(OFFICER_LOCK)}
          onClose={() => setIsAskingForPin(false)}
        />
      )}
    </>
  );
}
