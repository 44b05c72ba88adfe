import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListSosFlagPagesInfiniteQuery } from '../../../api/communication';
import { flattenPages } from '../../../api/pagination';
import { Card } from '../../../components/Card';
import { CardList } from '../../../components/CardList';
import { QueryView } from '../../../components/QueryView';
import { SosFlagDetails } from '../../../components/sos/SosFlagDetails';
import { EmptyState } from '../../../components/States';

const POLLING_INTERVAL_MS = 30_000;

export function SosTab(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListSosFlagPagesInfiniteQuery(undefined, {
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  return (
    <QueryView query={query}>
      {data => (
        <CardList
          layout="cards"
          items={flattenPages(data)}
          getKey={flag => flag.id}
          renderItem={flag => (
            <Card>
              <SosFlagDetails
                flag={flag}
                onMessage={() => navigation.navigate('Conversation', { driverId: flag.driverId })}
              />
            </Card>
          )}
          empty={
            <EmptyState
              icon="shield-checkmark-outline"
              tone="success"
              title={t('sos.emptyTitle')}
              message={t('sos.emptyMessage')}
            />
          }
          onRefresh={query.refetch}
          pagination={query}
        />
      )}
    </QueryView>
  );
}
