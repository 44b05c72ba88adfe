import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { useTheme } from '../../../theme/ThemeContext';

export type HeroFigure = { label: string; value: string };

/** A row of labelled numbers on a `HeroCard`. */
export function HeroFigures({ figures }: { figures: HeroFigure[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="none" align="stretch">
      {figures.map(({ label, value }, index) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          gap="none"
          fill
          style={index > 0 && [styles.divided, { borderColor: colors.heroOverlay }]}
        >
          <AppText variant="heading" color="onHero" align="center" isNumeric>
            {value}
          </AppText>
          <AppText variant="caption" color="onHeroMuted" align="center">
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ divided: { borderLeftWidth: 1 } });
