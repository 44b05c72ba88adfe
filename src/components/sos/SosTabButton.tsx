import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { SosDisc } from './SosDisc';
import { SosHoldTarget } from './SosHoldTarget';

/** The raised button in the middle of the driver's tab bar. */
export function SosTabButton(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.card, boxShadow: `0 3px 10px ${colors.alarm}40` };
  return (
    <SosHoldTarget style={styles.target}>
      {isHeld => (
        <>
          <View style={[styles.rim, surface]}>
            <SosDisc size={54} ringSize={104} isHeld={isHeld} />
          </View>
          <AppText
            variant="small"
            color="muted"
            numberOfLines={1}
            allowFontScaling={false}
            style={isHeld && styles.hidden}
          >
            {t('sos.holdHint')}
          </AppText>
        </>
      )}
    </SosHoldTarget>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', gap: 2, marginTop: -spacing.xl },
  rim: { padding: 3, borderRadius: radii.pill },
  hidden: { opacity: 0 },
});
