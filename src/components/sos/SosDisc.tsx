import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { fonts, radii } from '../../theme/tokens';
import { AppText } from '../AppText';
import { HoldRing } from './HoldRing';

/** The ring is wider than the disc, so that it shows around a thumb. */
type Props = { size: number; ringSize: number; isHeld: boolean };

export function SosDisc({ size, ringSize, isHeld }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dimensions = { width: size, height: size };
  return (
    <View style={[styles.circle, dimensions]}>
      {isHeld && <HoldRing size={ringSize} />}
      <View style={[styles.circle, dimensions, { backgroundColor: colors.alarm }]}>
        <AppText
          variant={size > 48 ? 'heading' : 'label'}
          color="onHero"
          allowFontScaling={false}
          style={styles.label}
        >
          {t('sos.label')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  label: { fontFamily: fonts.bold },
});
