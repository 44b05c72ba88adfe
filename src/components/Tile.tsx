import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { TintedIcon } from './TintedIcon';
import { Touchable } from './Touchable';

type Props = { label: string; icon: IconName; tone: Tone; badgeCount?: number; onPress(): void };

/** One of Home's three-column shortcuts. */
export function Tile({ label, icon, tone, badgeCount = 0, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityLabel={
        badgeCount > 0 ? t('common.labelWithCount', { label, count: badgeCount }) : label
      }
      onPress={() => onPress()}
      style={styles.tile}
    >
      <TintedIcon icon={icon} tone={tone} badgeCount={badgeCount} />
      <AppText variant="label" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '33.33%',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    paddingVertical: spacing.sm,
  },
});
