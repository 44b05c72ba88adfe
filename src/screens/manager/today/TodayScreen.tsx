import type { ReactNode } from 'react';
import { useGetFleetTodayQuery } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Greeting } from '../../../components/Greeting';
import { Column, Row } from '../../../components/Layout';
import { NotificationBell } from '../../../components/notifications/NotificationBell';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { joinDetails } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useAccount } from '../../../hooks/useServices';
import { usePollingOptions, useRefetchOnReturn } from '../polling';
import { AttentionList } from './AttentionList';
import { DrivingList } from './DrivingList';
import { FleetStatusCard } from './FleetStatusCard';
import { RemainingSetup, SetupChecklist } from './SetupChecklist';

export function TodayScreen(): ReactNode {
  const { user, fleet } = useAccount();
  const format = useFormat();
  const now = useNow(30);
  const query = useGetFleetTodayQuery(undefined, usePollingOptions());
  useRefetchOnReturn(query.refetch);
  const header = (
    <Row>
      <Avatar name={user.displayName} />
      <Column gap="none" fill>
        <Greeting />
        <AppText variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {joinDetails(fleet.name, format.date(now))}
        </AppText>
      </Column>
      <NotificationBell />
    </Row>
  );
  return (
    <Screen header={header} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ drivers, attentionItems, setup }) =>
          setup.hasDrivers ? (
            <>
              <FleetStatusCard drivers={drivers} />
              <AttentionList items={attentionItems} now={now} />
              <DrivingList drivers={drivers} now={now} />
              <RemainingSetup setup={setup} />
            </>
          ) : (
            <SetupChecklist setup={setup} />
          )
        }
      </QueryView>
    </Screen>
  );
}
