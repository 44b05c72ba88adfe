import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

type Props = PropsWithChildren<{ removeLabel: string; onRemove(): void }>;

/** Puts a remove button on the corner of a picture. */
export function Removable({ removeLabel, onRemove, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View>
      {children}
      <Touchable accessibilityLabel={removeLabel} onPress={() => onRemove()} style={styles.target}>
        <View style={[styles.circle, { backgroundColor: colors.primary }]}>
          <Icon name="close" size={16} color="onPrimary" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: -spacing.md, right: -spacing.md, alignItems: 'center' },
  circle: { padding: spacing.xs, borderRadius: radii.pill },
});
