import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../../api/apiError';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Headers';
import { HeroCard } from '../../components/HeroCard';
import { HeroFigures } from '../../components/HeroFigures';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/States';
import { getDaySegments, sumSecondsByStatus } from '../../domain/logbook/timeline';
import { getDayRange, getLogDate } from '../../domain/logDay';
import { formatDuration, MINUTE_SECONDS } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useAccount } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectLogbook } from '../../store/logbookSelectors';
import { selectDistanceKm } from '../../store/trackingSelectors';
import { HeroHeadline } from '../rewards/components/HeroHeadline';
import { DayResults } from './components/DayResults';
import { ShiftChecklist } from './components/ShiftChecklist';
import { useRecap } from './useRecap';

export function RecapScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { timezone } = useAccount().fleet;
  const now = useNow(MINUTE_SECONDS);
  const today = getLogDate(now, timezone);
  const { recap, error, reload } = useRecap(today);
  const { timeline } = useAppSelector(selectLogbook);
  const localDistanceKm = useAppSelector(state => selectDistanceKm(state, today));
  const seconds = sumSecondsByStatus(getDaySegments(timeline, getDayRange(today, timezone), now));
  const headline = recap?.safeDayStatus === 'safe' ? 'safe' : 'neutral';
  const retryAction = { label: t('common.retry'), onPress: reload };
  const failureBanner = isConnectionError(error) ? (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      title={t('common.offlineTitle')}
      message={t('rewards.recap.offline')}
    />
  ) : (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t('rewards.recap.failed')}
      action={retryAction}
    />
  );
  return (
    <Screen
      header={<StackHeader title={t('rewards.recap.title')} subtitle={format.logDate(today)} />}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      onRefresh={reload}
    >
      <HeroCard>
        <HeroHeadline
          icon={headline === 'safe' ? 'shield-checkmark' : 'moon'}
          title={t(`rewards.recap.headlines.${headline}.title`)}
          message={t(`rewards.recap.headlines.${headline}.message`)}
        />
        <HeroFigures
          figures={[
            { label: t('rewards.recap.worked'), value: formatDuration(seconds.D + seconds.ON) },
            { label: t('rewards.recap.driving'), value: formatDuration(seconds.D) },
            {
              label: t('rewards.recap.distance'),
              value: format.distance(recap?.distanceKm ?? localDistanceKm),
            },
          ]}
        />
      </HeroCard>
      {recap && <DayResults recap={recap} />}
      {!recap && (error ? failureBanner : <Skeleton rowCount={3} />)}
      <ShiftChecklist today={today} />
    </Screen>
  );
}
