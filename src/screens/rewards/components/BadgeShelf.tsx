import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Badge } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/Progress';
import { Sheet } from '../../../components/Sheet';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme/tokens';
import { useBadgeText } from '../useBadgeText';
import { BadgeArt } from './BadgeArt';

function BadgeSheet({ badge, onClose }: { badge: Badge; onClose(): void }): ReactNode {
  const text = useBadgeText()(badge);
  return (
    <Sheet title={text.name} onClose={onClose}>
      <Column align="center">
        <BadgeArt code={badge.code} isEarned={badge.awardedAt !== undefined} size={112} />
        <AppText align="center">{text.rule}</AppText>
      </Column>
      <ProgressBar
        fraction={badge.progress / badge.target}
        color={badge.awardedAt ? 'success' : 'accent'}
      />
      <AppText variant="label" color="muted" align="center">
        {text.status}
      </AppText>
    </Sheet>
  );
}

/** The five badges. Pressing one explains its rule. */
export function BadgeShelf({ badges }: { badges: Badge[] }): ReactNode {
  const getBadgeText = useBadgeText();
  const [openBadge, setOpenBadge] = useState<Badge>();
  return (
    <Card padding="md">
      <Row gap="none" align="flex-start">
        {badges.map(badge => {
          const { name, shortName, status } = getBadgeText(badge);
          return (
            <Touchable
              key={badge.code}
              accessibilityLabel={`${name}, ${status}`}
              onPress={() => setOpenBadge(badge)}
              style={styles.badge}
            >
              <BadgeArt code={badge.code} isEarned={badge.awardedAt !== undefined} size={54} />
              <AppText
                variant="small"
                align="center"
                color={badge.awardedAt ? 'text' : 'muted'}
                maxFontSizeMultiplier={1.2}
              >
                {shortName}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
      {openBadge && <BadgeSheet badge={openBadge} onClose={() => setOpenBadge(undefined)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ badge: { flex: 1, alignItems: 'center', gap: spacing.xs } });
