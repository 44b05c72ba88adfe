import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DutyGrid } from '../../../components/duty/DutyGrid';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { StoredImage } from '../../../components/media/StoredImage';
import type { LogDate } from '../../../domain/logDay';
import { useDayLog } from '../../../hooks/useDayLog';
import { useAccount, useUserServices } from '../../../hooks/useServices';
import {
  createReportFormatters,
  describeReportDay,
  NOT_ELD_NOTICE,
} from '../../../services/report/describeReportDay';
import { useAppSelector } from '../../../store/hooks';
import { selectVehicles } from '../../../store/vehicleSelectors';
import { useTheme } from '../../../theme/ThemeContext';
import { radii } from '../../../theme/tokens';
import { LatestInspectionSummary } from '../../inspections/components/LatestInspectionSummary';
import { ReportFields } from './ReportFields';
import { ReportRows } from './ReportRows';

/** One log day at a time, in English. `dates` is ordered newest first. */
export function ReportBody({ dates }: { dates: LogDate[] }): ReactNode {
  const { user, fleet } = useAccount();
  const { i18n } = useUserServices();
  const { colors } = useTheme();
  const vehicles = useAppSelector(selectVehicles);
  const [dayIndex, setDayIndex] = useState(0);
  const log = useDayLog(dates[dayIndex]);
  const day = describeReportDay(log, { i18n, driver: user, fleet, vehicles });
  const dateLabel = createReportFormatters({ i18n, fleet }).logDate(log.date);
  const { certification } = log.signing;
  return (
    <>
      <ReportFields fields={day.mainFields} />
      <Row gap="sm" justify="space-between">
        <IconButton
          icon="chevron-back"
          variant="primary"
          accessibilityLabel="Previous day"
          isDisabled={dayIndex === dates.length - 1}
          onPress={() => setDayIndex(dayIndex + 1)}
        />
        <AppText
          variant="heading"
          role="heading"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.date}
        >{`${dateLabel} · ${dayIndex + 1} of ${dates.length}`}</AppText>
        <IconButton
          icon="chevron-forward"
          variant="primary"
          accessibilityLabel="Next day"
          isDisabled={dayIndex === 0}
          onPress={() => setDayIndex(dayIndex - 1)}
        />
      </Row>
      <DutyGrid day={log.range} timezone={fleet.timezone} segments={log.segments} isMonochrome />
      <ReportRows rows={day.rows} />
      <AppText variant="heading">{day.certificationText}</AppText>
      {certification && (
        <StoredImage
          key={certification.id}
          fileId={certification.payload.signatureFileId}
          size="signature"
          accessibilityLabel="Driver's signature"
        />
      )}
      <ReportFields fields={day.otherFields} />
      <View style={[styles.inspection, { borderColor: colors.text }]}>
        <LatestInspectionSummary />
      </View>
      <AppText variant="caption">{NOT_ELD_NOTICE}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  date: { fontSize: 20, lineHeight: 26 },
  inspection: { borderWidth: 1, borderRadius: radii.input },
});
