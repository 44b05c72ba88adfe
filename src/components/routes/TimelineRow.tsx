import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { spacing, type Tone } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Column, Row } from '../Layout';
import { Touchable } from '../Touchable';
import { STOP_MARKER_SIZE } from './StopMarker';

type Props = {
  marker: ReactNode;
  title: string;
  subtitle: string;
  time?: string;
  /** Shown under the time when that is not today. */
  date?: string;
  tone?: Tone;
  isLast?: boolean;
  onPress?(): void;
};

export function TimelineRow({
  marker,
  title,
  subtitle,
  time,
  date,
  tone,
  isLast,
  onPress,
}: Props): ReactNode {
  const { colors } = useTheme();
  const content = (
    <Row align="stretch">
      <Column gap="none" align="center" style={styles.rail}>
        {marker}
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
      </Column>
      <Column gap="none" fill style={!isLast && styles.spaced}>
        <AppText variant="strong" tone={tone}>
          {title}
        </AppText>
        <AppText variant="caption" color="muted">
          {subtitle}
        </AppText>
      </Column>
      <Column gap="none" align="flex-end">
        <AppText variant="strong" tone={tone} isNumeric>
          {time}
        </AppText>
        <AppText variant="caption" color="muted">
          {date}
        </AppText>
      </Column>
    </Row>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      accessibilityLabel={[title, subtitle, date, time].filter(Boolean).join(', ')}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  rail: { width: STOP_MARKER_SIZE },
  connector: { flex: 1, width: 2, marginVertical: 2 },
  spaced: { paddingBottom: spacing.lg },
});
