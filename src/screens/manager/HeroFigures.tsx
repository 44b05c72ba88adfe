import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { useTheme } from '../../theme/ThemeContext';

type Figure = { label: string; value: string };

/** A row of equal columns inside a `HeroCard`, each a value above its label. */
export function HeroFigures({ figures }: { figures: Figure[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="none" align="stretch">
      {figures.map(({ label, value }, index) => (
        <Column
          key={label}
          accessible
          gap="none"
          align="center"
          fill
          style={[{ borderColor: colors.heroOverlay }, index > 0 && styles.divided]}
        >
          <AppText variant="title" color="onHero" isNumeric maxFontSizeMultiplier={1.1}>
            {value}
          </AppText>
          <AppText variant="small" color="onHeroMuted" align="center" maxFontSizeMultiplier={1.1}>
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ divided: { borderLeftWidth: 1 } });
