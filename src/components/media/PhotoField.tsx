import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserServices } from '../../hooks/useServices';
import { requestPermission } from '../../services/permissions';
import { runInBackground } from '../../services/runInBackground';
import { useAppSelector } from '../../store/hooks';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Banner } from '../Banner';
import { Column, Row } from '../Layout';
import { CameraSheet } from './CameraSheet';
import { DashedButton } from './DashedButton';
import { MediaField } from './MediaField';
import { Removable } from './Removable';
import { StoredImage } from './StoredImage';

type Props = {
  label: string;
  fileIds: string[];
  maxCount: number;
  onChange(fileIds: string[]): void;
  errorText?: string;
  size?: 'thumbnails' | 'large';
  /** Set it when a heading above already shows `label`. */
  isLabelHidden?: boolean;
};

function CameraBlockedPrompt(): ReactNode {
  const { t } = useTranslation();
  const services = useUserServices();
  return (
    <Column gap="sm">
      <Banner
        tone="warning"
        icon="camera-outline"
        title={t('media.camera.blocked.title')}
        message={t('media.camera.blocked.message')}
      />
      <Button
        variant="secondary"
        label={t('media.camera.blocked.action')}
        onPress={() => runInBackground('open the settings', requestPermission(services, 'camera'))}
      />
    </Column>
  );
}

/** Takes photos, resizes them and stores them on the phone. Call `queueUploads` once the record is queued. */
export function PhotoField({
  label,
  fileIds,
  maxCount,
  onChange,
  size = 'thumbnails',
  ...fieldProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const isBlocked = useAppSelector(state => state.device.permissions.camera === 'blocked');
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const isLarge = size === 'large';
  const canAddPhoto = fileIds.length < maxCount;
  const Container = isLarge ? Column : Row;

  const addPhoto = (fileId: string): void => {
    setIsCameraOpen(false);
    onChange([...fileIds, fileId]);
  };
  return (
    <MediaField label={label} {...fieldProps}>
      <Container gap="sm" wrap={!isLarge}>
        {fileIds.map((fileId, index) => (
          <Removable
            key={fileId}
            removeLabel={t('media.removePhoto', { number: index + 1 })}
            onRemove={() => onChange(fileIds.filter(id => id !== fileId))}
          >
            <StoredImage
              fileId={fileId}
              accessibilityLabel={t('media.photo', { number: index + 1 })}
              size={isLarge ? 'full' : 'thumbnail'}
            />
          </Removable>
        ))}
        {canAddPhoto && !isBlocked && (
          <DashedButton
            icon={isLarge ? 'camera' : 'camera-outline'}
            label={t('media.takePhoto')}
            size={isLarge ? 'large' : 'thumbnail'}
            hasError={Boolean(fieldProps.errorText)}
            onPress={() => setIsCameraOpen(true)}
          />
        )}
        {maxCount > 1 && (
          <AppText variant="caption" color="muted">
            {t('media.photoCount', { photoCount: fileIds.length, maxCount })}
          </AppText>
        )}
      </Container>
      {canAddPhoto && isBlocked && <CameraBlockedPrompt />}
      {isCameraOpen && (
        <CameraSheet title={label} onCaptured={addPhoto} onClose={() => setIsCameraOpen(false)} />
      )}
    </MediaField>
  );
}
