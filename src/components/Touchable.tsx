import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MINIMUM_TARGET_SIZE } from '../theme/tokens';

type Props = Omit<PressableProps, 'style'> & {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every custom control: a labelled 48-point target that shows when it is pressed. */
export function Touchable({ style, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MINIMUM_TARGET_SIZE,
    minWidth: MINIMUM_TARGET_SIZE,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
