import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { HeroGradient } from '../../../components/HeroCard';
import { Icon } from '../../../components/Icon';
import { LanguageSheet } from '../../../components/LanguageSheet';
import { Column, Row } from '../../../components/Layout';
import { Logo } from '../../../components/Logo';
import { Touchable } from '../../../components/Touchable';
import { useLocale } from '../../../hooks/useLocale';
import { LANGUAGE_NAMES } from '../../../i18n';
import { useTheme } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';

/** A shorter screen leaves out the drawing, so that more of the form shows. */
const MINIMUM_DRAWING_SCREEN_HEIGHT = 720;

function DutyLineDrawing(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width={345} height={60}>
        <Path
          d="M0 4h90v50h30V30h110v24h24V30h72"
          fill="none"
          stroke={colors.onHero}
          strokeOpacity={0.5}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        <Circle cx={326} cy={30} r={14} fill={colors.heroOverlay} />
        <Circle cx={326} cy={30} r={7} fill={colors.onHero} />
      </Svg>
    </View>
  );
}

export function WelcomeHero(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const showsDrawing = useWindowDimensions().height >= MINIMUM_DRAWING_SCREEN_HEIGHT;
  const languageName = LANGUAGE_NAMES[useLocale()];
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  return (
    <View style={[styles.hero, { paddingTop: insets.top, backgroundColor: colors.heroEnd }]}>
      <HeroGradient />
      <Column padding="xl" gap="xl">
        <Row>
          <Logo size={44} />
          <Column fill>
            <AppText variant="title" color="onHero" allowFontScaling={false}>
              Dutyline
            </AppText>
          </Column>
          <Touchable
            accessibilityLabel={`${t('settings.language')}, ${languageName}`}
            onPress={() => setIsChoosingLanguage(true)}
            style={[styles.language, { backgroundColor: colors.heroOverlay }]}
          >
            <Icon name="globe-outline" size={16} color="onHero" />
            <AppText variant="label" color="onHero">
              {languageName}
            </AppText>
          </Touchable>
        </Row>
        <AppText variant="display" color="onHero" maxFontSizeMultiplier={1.15}>
          {t('auth.tagline')}
        </AppText>
      </Column>
      {showsDrawing && <DutyLineDrawing />}
      {isChoosingLanguage && <LanguageSheet onClose={() => setIsChoosingLanguage(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingBottom: radii.sheet },
  drawing: { paddingBottom: spacing.xl },
  language: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
});
