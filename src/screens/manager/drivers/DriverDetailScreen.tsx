import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListUsersQuery, type User } from '../../../api/generated/endpoints';
import { Button } from '../../../components/Button';
import { StackHeader } from '../../../components/Headers';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { EmptyState, Skeleton } from '../../../components/States';
import type { LogDate } from '../../../domain/logDay';
import { useRefreshAll } from '../../../hooks/useRefreshAll';
import { DriverRecords } from './DriverRecords';
import { DriverSummary } from './DriverSummary';
import { MembershipSheet } from './MembershipSheet';

export type DriverDetailParams = { driverId: string; date?: LogDate };

function DriverActions({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const driverId = user.id;
  return (
    <Row>
      <Button
        fill
        variant="secondary"
        icon="download-outline"
        label={t('drivers.export')}
        onPress={() => navigation.navigate('AuditExport', { driverId })}
      />
      {user.active && user.role === 'driver' && (
        <Button
          fill
          icon="chatbubble-outline"
          label={t('drivers.message')}
          onPress={() => navigation.navigate('Conversation', { driverId })}
        />
      )}
    </Row>
  );
}

export function DriverDetailScreen({ route }: StaticScreenProps<DriverDetailParams>): ReactNode {
  const { t } = useTranslation();
  const { driverId, date } = route.params;
  const query = useListUsersQuery();
  const refreshAll = useRefreshAll();
  const [isManaging, setIsManaging] = useState(false);
  const user = query.data?.find(({ id }) => id === driverId);
  const header = (
    <StackHeader
      title={user?.displayName ?? t('common.roles.driver')}
      subtitle={user?.licenceNo ? t('drivers.licence', { licenceNo: user.licenceNo }) : user?.email}
      action={
        user &&
        !user.deletionRequestedAt && (
          <IconButton
            icon="ellipsis-horizontal"
            accessibilityLabel={t('drivers.manage')}
            onPress={() => setIsManaging(true)}
          />
        )
      }
    />
  );
  if (!user) {
    return (
      <Screen header={header}>
        <QueryView query={query}>
          {() =>
            query.isFetching ? (
              <Skeleton />
            ) : (
              <EmptyState
                icon="person-outline"
                tone="neutral"
                title={t('common.errorCodes.not_found')}
              />
            )
          }
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<DriverActions user={user} />} onRefresh={refreshAll}>
      <DriverSummary user={user} />
      <DriverRecords key={driverId} driverId={driverId} initialDate={date} />
      {isManaging && <MembershipSheet user={user} onClose={() => setIsManaging(false)} />}
    </Screen>
  );
}
