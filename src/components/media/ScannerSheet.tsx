import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/useServices';
import { AppText } from '../AppText';
import { CameraDialog } from './CameraDialog';

type Props = { title: string; onScanned(code: string): void; onClose(): void };

/** Reads one barcode while it is mounted. Unmount it in `onScanned`. */
export function ScannerSheet({ title, onScanned, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { playHaptic } = useRuntime().native;
  const hasScannedRef = useRef(false);

  // The camera reports the code in every frame.
  const handleScanned = (code: string): void => {
    if (!hasScannedRef.current) {
      hasScannedRef.current = true;
      playHaptic('success');
      onScanned(code);
    }
  };
  const renderHint = (): ReactNode => (
    <AppText align="center">{t('media.camera.scanHint')}</AppText>
  );
  return (
    <CameraDialog
      title={title}
      onScanned={handleScanned}
      renderControl={renderHint}
      onClose={onClose}
    />
  );
}
