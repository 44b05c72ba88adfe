import type { ReactNode } from 'react';
import type { Badge } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/Progress';
import { useBadgeText } from '../useBadgeText';
import { BadgeArt } from './BadgeArt';

/** The driver's progress toward each of `badges`. */
export function MilestonesCard({ badges }: { badges: Badge[] }): ReactNode {
  const getBadgeText = useBadgeText();
  return (
    <RowGroup>
      {badges.map(badge => (
        <Row key={badge.code} padding="md">
          <BadgeArt code={badge.code} isEarned={false} size={40} />
          <Column gap="sm" fill>
            <Row gap="xs" justify="space-between" wrap>
              <AppText variant="strong">{getBadgeText(badge).name}</AppText>
              <AppText variant="caption" color="muted">
                {getBadgeText(badge).status}
              </AppText>
            </Row>
            <ProgressBar fraction={badge.progress / badge.target} />
          </Column>
        </Row>
      ))}
    </RowGroup>
  );
}
