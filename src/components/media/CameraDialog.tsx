import { useCallback, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserServices } from '../../hooks/useServices';
import type { CameraHandle } from '../../native/types/media';
import { requestPermission } from '../../services/permissions';
import { runInBackground } from '../../services/runInBackground';
import { useAppSelector } from '../../store/hooks';
import { darkTheme, MINIMUM_TARGET_SIZE, radii } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { EmptyState } from '../States';
import { MediaDialog } from './MediaDialog';

type Props = {
  title: string;
  cameraRef?: Ref<CameraHandle>;
  /** Turns on the barcode scanner and its guide. */
  onScanned?(code: string): void;
  renderControl(isReady: boolean): ReactNode;
  onClose(): void;
};

/** The camera's preview, after an explanation of the permission. */
export function CameraDialog({
  title,
  cameraRef,
  onScanned,
  renderControl,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const services = useUserServices();
  const { Camera } = services.native;
  const permission = useAppSelector(state => state.device.permissions.camera) ?? 'requestable';
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const handleReady = useCallback(() => setStatus('ready'), []);
  const handleError = useCallback(() => setStatus('failed'), []);

  if (permission !== 'granted' || status === 'failed') {
    const cause = permission === 'granted' ? 'failed' : permission;
    const resolveCause = (): void =>
      cause === 'failed'
        ? setStatus('starting')
        : runInBackground('request the camera', requestPermission(services, 'camera'));
    return (
      <MediaDialog title={title} onClose={onClose}>
        <Column fill justify="center">
          <EmptyState
            icon="camera-outline"
            tone={cause === 'requestable' ? 'info' : 'warning'}
            title={t(`media.camera.${cause}.title`)}
            message={t(`media.camera.${cause}.message`)}
            action={{ label: t(`media.camera.${cause}.action`), onPress: resolveCause }}
          />
        </Column>
      </MediaDialog>
    );
  }
  return (
    <MediaDialog title={title} onClose={onClose}>
      <View style={styles.preview}>
        <Camera
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onScanned={onScanned}
          onReady={handleReady}
          onError={handleError}
        />
        {onScanned && <View style={styles.guide} />}
      </View>
      <Row justify="space-between">
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          variant={isTorchOn ? 'primary' : 'card'}
          accessibilityLabel={t(isTorchOn ? 'media.camera.lightOff' : 'media.camera.lightOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
        {renderControl(status === 'ready')}
        <View style={styles.spacer} />
      </Row>
    </MediaDialog>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: darkTheme.colors.card,
  },
  guide: {
    width: '88%',
    aspectRatio: 1.5,
    borderWidth: 3,
    borderRadius: radii.card,
    borderColor: darkTheme.colors.onHero,
    pointerEvents: 'none',
  },
  spacer: { width: MINIMUM_TARGET_SIZE },
});
