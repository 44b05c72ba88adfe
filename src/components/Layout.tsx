import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { spacing, type Spacing } from '../theme/tokens';

type Props = ViewProps & {
  gap?: Spacing;
  /** The space between wrapped lines, where it differs from `gap`. */
  rowGap?: Spacing;
  padding?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of the parent. */
  fill?: boolean;
  wrap?: boolean;
};

function Stack(props: Props & { direction: 'row' | 'column' }): ReactNode {
  const {
    direction,
    gap = 'md',
    rowGap = gap,
    padding,
    align,
    justify,
    fill,
    wrap,
    style,
    ...rest
  } = props;
  const layout: ViewStyle = {
    flexDirection: direction,
    columnGap: spacing[gap],
    rowGap: spacing[rowGap],
    padding: padding && spacing[padding],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View {...rest} style={[layout, style]} />;
}

export function Column(props: Props): ReactNode {
  return <Stack direction="column" {...props} />;
}

export function Row(props: Props): ReactNode {
  return <Stack direction="row" align="center" {...props} />;
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  const style: ViewStyle = {
    height: 1,
    marginHorizontal: spacing.md,
    backgroundColor: colors.border,
  };
  return <View style={style} />;
}
