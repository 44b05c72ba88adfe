import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { radii, type Spacing } from '../theme/tokens';
import { Column, Divider } from './Layout';

type Props = PropsWithChildren<{ padding?: Spacing; gap?: Spacing }>;

export function Card({ padding = 'lg', gap, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Column padding={padding} gap={gap} style={[styles.card, { backgroundColor: colors.card }]}>
      {children}
    </Column>
  );
}

/** A card of a few rows with dividers. A list that grows uses `CardList`. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card padding="none" gap="none">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radii.card, overflow: 'hidden' } });
