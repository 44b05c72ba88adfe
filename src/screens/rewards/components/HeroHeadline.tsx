import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { useTheme } from '../../../theme/ThemeContext';
import { radii } from '../../../theme/tokens';

type Props = { icon: IconName; title: string; message: string };

export function HeroHeadline({ icon, title, message }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Row>
      <View style={[styles.square, { backgroundColor: colors.heroOverlay }]}>
        <Icon name={icon} size={30} color="heroWarning" />
      </View>
      <Column gap="none" fill>
        <AppText variant="title" color="onHero" maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        <AppText variant="caption" color="onHeroMuted">
          {message}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  square: {
    width: 56,
    height: 56,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
