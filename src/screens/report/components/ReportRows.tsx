import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import type { ReportRow } from '../../../services/report/describeReportDay';
import { useTheme } from '../../../theme/ThemeContext';
import { spacing } from '../../../theme/tokens';

export function ReportRows({ rows }: { rows: ReportRow[] }): ReactNode {
  const borderColor = useTheme().colors.muted;
  if (rows.length === 0) {
    return (
      <AppText variant="heading" align="center">
        No record
      </AppText>
    );
  }
  return (
    <View>
      {rows.map((row, index) => {
        const textStyle = row.isReplaced && styles.struck;
        return (
          <Row
            key={index}
            accessible
            gap="sm"
            align="flex-start"
            style={[styles.row, { borderColor }]}
          >
            <AppText variant="heading" maxFontSizeMultiplier={1.2} style={[styles.time, textStyle]}>
              {row.time}
            </AppText>
            <AppText
              variant="heading"
              maxFontSizeMultiplier={1.2}
              style={[styles.status, textStyle]}
            >
              {row.status}
            </AppText>
            <Column gap="none" fill>
              {row.location ? (
                <AppText style={[styles.location, textStyle]}>{row.location}</AppText>
              ) : null}
              {row.remarks ? <AppText style={textStyle}>{row.remarks}</AppText> : null}
              {row.replacedRemarks ? (
                <AppText style={styles.struck}>{row.replacedRemarks}</AppText>
              ) : null}
              {row.isReplaced && <AppText variant="label">Original, replaced by an edit</AppText>}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, borderBottomWidth: 1 },
  time: { minWidth: 92, flexShrink: 0 },
  status: { minWidth: 42, flexShrink: 0 },
  location: { fontSize: 17, lineHeight: 23 },
  struck: { textDecorationLine: 'line-through' },
});
