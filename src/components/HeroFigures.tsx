import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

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
          role="group"
          aria-label={`${label}: ${value}`}
          gap="none"
          fill
          style={index > 0 && [styles.divided, { borderColor: colors.heroOverlay }]}
        >
          <AppText
            variant="heading"
            color="onHero"
            align="center"
            isNumeric
            maxFontSizeMultiplier={1.3}
          >
            {value}
          </AppText>
          <AppText variant="small" color="onHeroMuted" align="center" maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ divided: { borderLeftWidth: 1 } });
