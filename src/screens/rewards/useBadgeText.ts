import { useTranslation } from 'react-i18next';
import type { Badge } from '../../api/generated/endpoints';
import { useFormat } from '../../hooks/useFormat';

type BadgeText = { name: string; shortName: string; rule: string; status: string };

/** Returns a function that describes a badge in the user's language and unit. */
export function useBadgeText(): (badge: Badge) => BadgeText {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ code, progress, target, awardedAt }) => {
    const formatAmount = code === 'distance10000' ? format.distance : format.number;
    const values = { progress: formatAmount(progress), target: formatAmount(target) };
    return {
      name: t(`rewards.badges.${code}.name`, values),
      shortName: t(`rewards.badges.${code}.shortName`, values),
      rule: t(`rewards.badges.${code}.rule`, values),
      status: awardedAt
        ? t('rewards.earnedOn', { date: format.date(awardedAt) })
        : t('rewards.progress', values),
    };
  };
}
