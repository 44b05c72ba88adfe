import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TrainingCard } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { HeroCard } from '../../../components/HeroCard';
import { Column } from '../../../components/Layout';
import { StoredImage } from '../../../components/media/StoredImage';
import { StoredVideo } from '../../../components/media/StoredVideo';
import { spacing } from '../../../theme/tokens';

type Props = {
  card: TrainingCard;
  number: number;
  /** A change resets the video, so that it stops when the card is swiped away. */
  isCurrent?: boolean;
};

export function LessonCard({
  card: { kind, heading, body, fileId },
  number,
  isCurrent,
}: Props): ReactNode {
  return (
    <Card padding="sm" gap="none">
      {kind === 'image' && fileId && (
        <StoredImage fileId={fileId} accessibilityLabel={heading} size="full" />
      )}
      {kind === 'video' && fileId && (
        <StoredVideo key={String(isCurrent)} fileId={fileId} accessibilityLabel={heading} />
      )}
      {kind === 'text' && (
        <HeroCard>
          <Column justify="space-between" style={styles.banner}>
            <AppText variant="display" color="onHeroMuted" aria-hidden>
              {String(number).padStart(2, '0')}
            </AppText>
            <AppText variant="title" color="onHero" role="heading">
              {heading}
            </AppText>
          </Column>
        </HeroCard>
      )}
      <Column gap="sm" style={styles.text}>
        {kind !== 'text' && (
          <AppText variant="title" role="heading">
            {heading}
          </AppText>
        )}
        <AppText style={styles.body}>{body}</AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 180 },
  text: { paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
  body: { fontSize: 18, lineHeight: 27 },
});
