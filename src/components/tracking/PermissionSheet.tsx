import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useServices';
import { requestPermission } from '../../services/permissions';
import { useAppSelector } from '../../store/hooks';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Row } from '../Layout';
import { Sheet } from '../Sheet';
import { TintedIcon } from '../TintedIcon';
import { PERMISSION_ICONS, type BackgroundPermission } from './permissionDetails';

type Props = { name: BackgroundPermission; onClose(): void };

/** Explains a permission, then leads to the system prompt or the phone's settings. */
export function PermissionSheet({ name, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { run, isRunning } = useAction();
  const isBlocked = useAppSelector(state => state.device.permissions[name] === 'blocked');
  const handleContinue = async (): Promise<void> => {
    if (await run(() => requestPermission(runtime, name))) {
      onClose();
    }
  };
  return (
    <Sheet title={t(`tracking.permissions.${name}.heading`)} onClose={onClose}>
      <Row gap="lg" align="flex-start">
        <TintedIcon icon={PERMISSION_ICONS[name]} tone="info" />
        <AppText>{t(`tracking.permissions.${name}.explanation`)}</AppText>
      </Row>
      <AppText variant="caption" color="muted">
        {t(`tracking.permissions.${name}.detail`)}
      </AppText>
      <Button
        label={t(isBlocked ? 'tracking.permissions.openSettings' : 'tracking.permissions.continue')}
        isLoading={isRunning}
        onPress={handleContinue}
      />
      <Button label={t('tracking.permissions.notNow')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
