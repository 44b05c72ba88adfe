import type { PropsWithChildren, ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { HeroCard } from '../../../components/HeroCard';
import { Column, Row } from '../../../components/Layout';
import { ProgressRing } from '../../../components/Progress';

type Props = PropsWithChildren<{
  fraction: number;
  value: string;
  caption?: string;
  title: string;
  message: string;
  isWarning?: boolean;
}>;

/** A figure in a ring, beside what it means. */
export function RingHero({
  fraction,
  value,
  caption,
  title,
  message,
  isWarning,
  children,
}: Props): ReactNode {
  return (
    <HeroCard>
      <Row gap="lg">
        <ProgressRing
          size={104}
          strokeWidth={9}
          fraction={fraction}
          color={isWarning ? 'heroWarning' : 'heroSuccess'}
          trackColor="heroOverlay"
        >
          <AppText variant="title" color="onHero" maxFontSizeMultiplier={1}>
            {value}
          </AppText>
          {caption ? (
            <AppText variant="caption" color="onHeroMuted" maxFontSizeMultiplier={1}>
              {caption}
            </AppText>
          ) : null}
        </ProgressRing>
        <Column gap="xs" align="flex-start" fill>
          <AppText variant="heading" color="onHero" role="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="onHeroMuted">
            {message}
          </AppText>
          {children}
        </Column>
      </Row>
    </HeroCard>
  );
}
