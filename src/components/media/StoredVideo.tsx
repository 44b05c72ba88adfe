import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserServices } from '../../hooks/useServices';
import { getRemoteFile } from '../../services/files/transfers';
import { darkTheme, radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

type Props = { fileId: string; accessibilityLabel: string; onEnd?(): void };

/** Streams a video from the server once the user asks for it, so that it costs no data until then. */
export function StoredVideo({ fileId, accessibilityLabel, onEnd }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useUserServices();
  const { VideoPlayer } = services.native;
  const [source, setSource] = useState<ReturnType<typeof getRemoteFile>>();
  const [hasFailed, setHasFailed] = useState(false);

  const startPlayback = (): void => {
    setHasFailed(false);
    setSource(getRemoteFile(services, `/files/${fileId}`));
  };
  if (source && !hasFailed) {
    return (
      <View style={styles.frame}>
        <VideoPlayer source={source} onEnd={() => onEnd?.()} onError={() => setHasFailed(true)} />
      </View>
    );
  }
  const actionText = t(hasFailed ? 'media.video.failed' : 'media.video.play');
  return (
    <Touchable
      accessibilityLabel={`${actionText}, ${accessibilityLabel}`}
      onPress={startPlayback}
      style={[styles.frame, styles.poster]}
    >
      <Icon name={hasFailed ? 'refresh-circle' : 'play-circle'} size={60} color="onHero" />
      <AppText variant="label" color="onHero" align="center">
        {actionText}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 16 / 9,
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: darkTheme.colors.heroEnd,
  },
  poster: { alignItems: 'center', gap: spacing.xs, padding: spacing.md },
});
