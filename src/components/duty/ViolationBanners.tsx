import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Violation } from '../../domain/hos/types';
import { clipRanges, formatDuration, MINUTE_SECONDS, type TimeRange } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useAccount } from '../../hooks/useServices';
import { Banner } from '../Banner';

type Props = { violations: Violation[]; day: TimeRange };

/** Explains, in one sentence for each limit, the driving past it on `day`. */
export function ViolationBanners({ violations, day }: Props): ReactNode {
  const { t } = useTranslation();
  const { timezone, cycleRule } = useAccount().fleet;
  const format = useFormat(timezone);
  const dayViolations = clipRanges(violations, day);
  return [...new Set(dayViolations.map(violation => violation.type))].map(type => {
    const periods = dayViolations.filter(violation => violation.type === type);
    const seconds = periods.reduce((sum, { start, end }) => sum + end - start, 0);
    return (
      <Banner
        key={type}
        tone="danger"
        icon="warning-outline"
        title={t(`logbook.violations.${type}.title`)}
        message={t(`logbook.violations.${type}.sentence`, {
          time: format.time(periods[0].start),
          duration: formatDuration(Math.max(seconds, MINUTE_SECONDS)),
          rule: t(`common.cycleRules.${cycleRule}`),
        })}
      />
    );
  });
}
