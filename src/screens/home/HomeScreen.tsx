import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import { HoursTile } from '../hours/components/HoursTile';
import { ClocksCard } from './components/ClocksCard';
import { HomeHeader } from './components/HomeHeader';
import { InspectTile } from '../inspections/components/InspectTile';
import { TasksTile } from '../tasks/components/TasksTile';
import { RoutesTile } from '../routes/components/RoutesTile';
import { SafetyTile } from '../safety/components/SafetyTile';
import { TrainingTile } from '../training/components/TrainingTile';
import { RewardsTile } from '../rewards/components/RewardsTile';
import { MessagesTile } from '../messages/components/MessagesTile';
import { DocumentsTile } from '../documents/components/DocumentsTile';
import { NextStopCard } from '../routes/components/NextStopCard';
import { ReportShortcut } from '../report/components/ReportShortcut';
import { PriorHoursCard } from '../hours/components/PriorHoursCard';
import { RecapShortcut } from '../recap/components/RecapShortcut';

export function HomeScreen(): ReactNode {
  return (
    <Screen header={<HomeHeader />} onRefresh={useRefreshAll()}>
      <ClocksCard />
      <Card padding="sm">
        <Row wrap gap="none" align="stretch">
          <HoursTile />
          <InspectTile />
          <TasksTile />
          <RoutesTile />
          <SafetyTile />
          <TrainingTile />
          <RewardsTile />
          <MessagesTile />
          <DocumentsTile />
        </Row>
      </Card>
      <NextStopCard />
      <ReportShortcut />
      <PriorHoursCard />
      <RecapShortcut />
    </Screen>
  );
}
