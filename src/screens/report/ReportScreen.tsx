import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Headers';
import { Row } from '../../components/Layout';
import { useAction } from '../../hooks/useAction';
import { useAccount, useUserServices } from '../../hooks/useServices';
import { shareRoadsideReport } from '../../services/report/roadsideReport';
import { OFFICER_LOCK } from '../../store/officerLockSelectors';
import { PinSheet } from './components/PinSheet';
import { ReportFrame } from './components/ReportFrame';

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const services = useUserServices();
  const { run, isRunning } = useAction();
  const [isAskingForPin, setIsAskingForPin] = useState(false);
  const footer = (
    <Row gap="sm">
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('common.share')}
        isLoading={isRunning}
        onPress={() => run(() => shareRoadsideReport(services, user))}
      />
      <Button
        fill
        icon="lock-closed"
        label={t('report.showToOfficer')}
        onPress={() => setIsAskingForPin(true)}
      />
    </Row>
  );
  return (
    <>
      <ReportFrame renderHeader={text => <StackHeader {...text} />} footer={footer} />
      {isAskingForPin && (
        <PinSheet
          purpose="lock"
          onAccepted={() => services.localValues.set(OFFICER_LOCK, true)}
          onClose={() => setIsAskingForPin(false)}
        />
      )}
    </>
  );
}
