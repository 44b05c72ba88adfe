import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { ReportField } from '../../../services/report/describeReportDay';
import { useTheme } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';

/** A ruled table of labelled values, two to a row. */
export function ReportFields({ fields }: { fields: ReportField[] }): ReactNode {
  const borderColor = useTheme().colors.text;
  return (
    <View style={[styles.table, { borderColor }]}>
      {fields.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          style={[
            styles.cell,
            index % 2 === 1 && styles.rightCell,
            index > 1 && styles.lowerCell,
            { borderColor },
          ]}
        >
          <AppText variant="caption">{label}</AppText>
          <AppText variant="heading" maxFontSizeMultiplier={1.3} style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', flexWrap: 'wrap', borderWidth: 1, borderRadius: radii.input },
  cell: {
    flexGrow: 1,
    flexBasis: '49%',
    width: '49%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  rightCell: { borderLeftWidth: 1 },
  lowerCell: { borderTopWidth: 1 },
  value: { fontSize: 16 },
});
