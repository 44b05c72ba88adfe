import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { toApiError } from '../../api/apiError';
import { useTheme } from '../../theme/ThemeContext';
import { lightTheme, radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { THUMBNAIL_SIZE } from './DashedButton';
import { ImageViewer } from './ImageViewer';
import { useFileUri } from './useFileUri';

type Props = {
  fileId: string;
  accessibilityLabel: string;
  size: 'thumbnail' | 'full' | 'signature';
};

/** Shows the phone's copy of a file, or downloads it. Pressing it opens it full screen. */
export function StoredImage({ fileId, accessibilityLabel, size }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { uri, error, retry } = useFileUri(fileId);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const frame = [styles.frame, styles[size], { borderColor: colors.border }];

  if (!uri) {
    const isAwaitingUpload = toApiError(error).code === 'not_found';
    const failureText = t(isAwaitingUpload ? 'media.notUploaded' : 'media.notDownloaded');
    const failureIcon = isAwaitingUpload ? 'time-outline' : 'cloud-offline-outline';
    const statusText = error ? failureText : t('common.loading');
    return (
      <Touchable
        accessibilityLabel={`${accessibilityLabel}, ${statusText}`}
        onPress={retry}
        style={[frame, styles.empty, { backgroundColor: tones.neutral.background }]}
      >
        <Icon name={error ? failureIcon : 'image-outline'} tone="neutral" />
        {size !== 'thumbnail' && (
          <AppText variant="caption" tone="neutral" align="center">
            {statusText}
          </AppText>
        )}
      </Touchable>
    );
  }
  return (
    <>
      <Touchable
        accessibilityLabel={accessibilityLabel}
        onPress={() => setIsViewerOpen(true)}
        style={frame}
      >
        <Image
          aria-hidden
          source={{ uri }}
          resizeMode={size === 'signature' ? 'contain' : 'cover'}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {isViewerOpen && (
        <ImageViewer uri={uri} title={accessibilityLabel} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: 1,
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: lightTheme.colors.card,
  },
  empty: { alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  full: { width: '100%', minWidth: 200, aspectRatio: 4 / 3 },
  signature: { width: '100%', minWidth: 160, height: 104 },
});
