import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useUserServices } from '../../hooks/useServices';
import type { CameraHandle } from '../../native/types/media';
import { storePhoto } from '../../services/files/localFiles';
import { darkTheme, radii, spacing } from '../../theme/tokens';
import { Touchable } from '../Touchable';
import { CameraDialog } from './CameraDialog';

type Props = { title: string; onCaptured(fileId: string): void; onClose(): void };

/** Takes one photo while it is mounted. Unmount it in `onCaptured`. */
export function CameraSheet({ title, onCaptured, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useUserServices();
  const cameraRef = useRef<CameraHandle>(null);
  const { run, isRunning } = useAction();

  const capturePhoto = async (): Promise<void> => {
    services.native.playHaptic('selection');
    onCaptured(await storePhoto(services, await cameraRef.current!.takePhoto()));
  };
  const renderShutter = (isReady: boolean): ReactNode => (
    <Touchable
      accessibilityLabel={t('media.camera.capture')}
      disabled={!isReady || isRunning}
      onPress={() => run(capturePhoto)}
      style={[styles.shutter, (!isReady || isRunning) && styles.disabled]}
    >
      <View style={styles.shutterCenter} />
    </Touchable>
  );
  return (
    <CameraDialog
      title={title}
      cameraRef={cameraRef}
      renderControl={renderShutter}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radii.pill,
    borderColor: darkTheme.colors.onHero,
  },
  shutterCenter: { flex: 1, borderRadius: radii.pill, backgroundColor: darkTheme.colors.onHero },
  disabled: { opacity: 0.4 },
});
