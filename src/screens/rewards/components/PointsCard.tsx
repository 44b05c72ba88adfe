import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PointsLine, PointSource } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import type { Tone } from '../../../theme/tokens';

const SOURCE_ICONS: Record<PointSource, { icon: IconName; tone: Tone }> = {
  safeDay: { icon: 'shield-checkmark-outline', tone: 'success' },
  task: { icon: 'checkbox-outline', tone: 'info' },
  module: { icon: 'school-outline', tone: 'violet' },
  kudos: { icon: 'heart-outline', tone: 'danger' },
};

/** Explains the week's points, one row for each way to earn them. */
export function PointsCard({ lines }: { lines: PointsLine[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {lines.map(({ source, count, pointsEach, points }) => (
        <ListRow
          key={source}
          {...SOURCE_ICONS[source]}
          title={t(`rewards.sources.${source}`, { count })}
          subtitle={t('rewards.pointsEach', { pointsEach })}
          trailing={
            <AppText variant="strong" color={points > 0 ? 'text' : 'muted'} isNumeric>
              {points}
            </AppText>
          }
        />
      ))}
    </RowGroup>
  );
}
