import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SafetyMedia } from '../../../api/generated/endpoints';
import { StoredImage } from '../../../components/media/StoredImage';
import { StoredVideo } from '../../../components/media/StoredVideo';

type Props = { media: SafetyMedia; onClipEnd?(): void };

export function EventMedia({ media, onClipEnd }: Props): ReactNode {
  const { t } = useTranslation();
  return media.kind === 'video' ? (
    <StoredVideo
      fileId={media.fileId}
      accessibilityLabel={t('safety.event.clip')}
      onEnd={onClipEnd}
    />
  ) : (
    <StoredImage fileId={media.fileId} accessibilityLabel={t('safety.event.photo')} size="full" />
  );
}
