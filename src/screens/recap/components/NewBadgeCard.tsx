import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Badge } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { useRuntime } from '../../../hooks/useServices';
import { badgeColors } from '../../../theme/badgeColors';
import { BadgeArt } from '../../rewards/components/BadgeArt';
import { useBadgeText } from '../../rewards/useBadgeText';

const CONFETTI = [
  { x: 22, y: 30, angle: 20, code: 'streak7' },
  { x: 52, y: 82, angle: -35, code: 'firstDvir' },
  { x: 66, y: 12, angle: 60, code: 'modules5' },
  { x: 14, y: 70, angle: 75, code: 'distance10000' },
  { x: 190, y: 14, angle: -20, code: 'streak30' },
  { x: 204, y: 80, angle: 40, code: 'modules5' },
  { x: 232, y: 34, angle: -60, code: 'firstDvir' },
  { x: 242, y: 74, angle: 15, code: 'streak7' },
] as const;

export function NewBadgeCard({ badge }: { badge: Badge }): ReactNode {
  const { t } = useTranslation();
  const { playHaptic } = useRuntime().native;
  const text = useBadgeText()(badge);
  useEffect(() => playHaptic('success'), [playHaptic]);
  return (
    <Card gap="xs">
      <Column align="center">
        <View aria-hidden style={styles.confetti}>
          <Svg width={264} height={104}>
            {CONFETTI.map(({ x, y, angle, code }) => (
              <Rect
                key={x}
                x={x}
                y={y}
                width={12}
                height={6}
                rx={2}
                fill={badgeColors[code].start}
                transform={`rotate(${angle} ${x} ${y})`}
              />
            ))}
          </Svg>
        </View>
        <BadgeArt code={badge.code} isEarned size={96} />
      </Column>
      <AppText variant="label" tone="warning" align="center">
        {t('rewards.recap.newBadge')}
      </AppText>
      <AppText variant="heading" align="center">
        {text.name}
      </AppText>
      <AppText variant="caption" color="muted" align="center">
        {text.rule}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ confetti: { position: 'absolute' } });
