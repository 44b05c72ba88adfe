import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import { HoursTile } from '../hours/components/HoursTile';
import { ClocksCard } from './components/ClocksCard';
import { HomeHeader } from './components/HomeHeader';

export function HomeScreen(): ReactNode {
  return (
    <Screen header={<HomeHeader />} onRefresh={useRefreshAll()}>
      <ClocksCard />
      <Card padding="sm">
        <Row wrap gap="none" align="stretch">
          <HoursTile />
        </Row>
      </Card>
    </Screen>
  );
}
