import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetSafetySummaryQuery } from '../../../api/generated/endpoints';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { SectionTitle } from '../../../components/SectionTitle';
import { TintedIcon } from '../../../components/TintedIcon';
import { ManagedEventRow } from '../safety/ManagedEventRow';
import { ScoreRow } from '../safety/ScoreRow';
import { useIsActiveDriver } from './useIsActiveDriver';

const RECENT_EVENT_COUNT = 3;

type Props = { driverId: string };

export function DriverSafetySection({ driverId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetSafetySummaryQuery(driverId);
  const isActiveDriver = useIsActiveDriver(driverId);
  return (
    <>
      <SectionTitle>{t('safety.title')}</SectionTitle>
      <QueryView query={query}>
        {summary => (
          <RowGroup>
            <ScoreRow
              title={t('safety.manager.score')}
              totals={{ ...summary, driverId }}
              leading={<TintedIcon icon="shield-checkmark-outline" tone="success" size="small" />}
            />
            {summary.events.slice(0, RECENT_EVENT_COUNT).map(event => (
              <ManagedEventRow key={event.id} event={event} />
            ))}
            {isActiveDriver && (
              <ListRow
                icon="heart-outline"
                tone="danger"
                title={t('rewards.kudos.send')}
                onPress={() => navigation.navigate('KudosForm', { driverId })}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
    </>
  );
}
