import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createApiError } from '../../../api/apiError';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { CameraSheet } from '../../../components/media/CameraSheet';
import { Sheet } from '../../../components/Sheet';
import { describeLocation } from '../../../domain/geo/describeLocation';
import { formatCoordinates } from '../../../domain/sos';
import { joinDetails } from '../../../domain/text';
import { useAction } from '../../../hooks/useAction';
import { useAccount, useUserServices } from '../../../hooks/useServices';
import { storePhoto } from '../../../services/files/localFiles';
import { getCurrentPosition } from '../../../services/tracking/getCurrentPosition';
import type { MessageContent } from './Composer';

/** GPS is off outside a shift, and its first fix takes several seconds. */
const LOCATION_TIMEOUT_MS = 10_000;

type Props = { onSend(content: MessageContent): void; onClose(): void };

export function AttachmentSheet({ onSend, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useUserServices();
  const isDriver = useAccount().user.role === 'driver';
  const photoChoice = useAction();
  const locationSearch = useAction();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const sendAndClose = (content: MessageContent): void => {
    onSend(content);
    onClose();
  };
  const sendChosenPhoto = async (): Promise<void> => {
    const file = await services.native.pickFile(['image']);
    if (file) {
      sendAndClose({ photoId: await storePhoto(services, file) });
    }
  };
  const sendLocation = async (): Promise<void> => {
    const position = await getCurrentPosition(services, LOCATION_TIMEOUT_MS);
    if (!position) {
      throw createApiError('position_unavailable', 'getCurrentPosition returned no position');
    }
    const location = joinDetails(describeLocation(position), formatCoordinates(position));
    sendAndClose({ text: t('messages.locationText', { location }) });
  };

  if (isCameraOpen) {
    return (
      <CameraSheet
        title={t('messages.takePhoto')}
        onCaptured={photoId => sendAndClose({ photoId })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('messages.attach')} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="camera-outline"
          tone="info"
          title={t('messages.takePhoto')}
          subtitle={t('messages.takePhotoHint')}
          onPress={() => setIsCameraOpen(true)}
        />
        <ListRow
          icon="image-outline"
          tone="violet"
          title={t('messages.choosePhoto')}
          subtitle={t('messages.choosePhotoHint')}
          onPress={() => photoChoice.run(sendChosenPhoto)}
        />
        {isDriver && (
          <ListRow
            icon="location-outline"
            tone="success"
            title={t('messages.shareLocation')}
            subtitle={t(
              locationSearch.isRunning ? 'messages.locating' : 'messages.shareLocationHint',
            )}
            onPress={() => locationSearch.run(sendLocation)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
