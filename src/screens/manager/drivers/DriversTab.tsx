import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListUsersQuery, type DriverStatus, type User } from '../../../api/generated/endpoints';
import { CardList } from '../../../components/CardList';
import { QueryView } from '../../../components/QueryView';
import { SearchField } from '../../../components/SearchField';
import { EmptyState } from '../../../components/States';
import { sortByActivity } from '../../../domain/driverStatus';
import { matchesSearch } from '../../../domain/text';
import { useNow } from '../../../hooks/useNow';
import { useAccount } from '../../../hooks/useServices';
import { DriverStatusRow } from './DriverStatusRow';
import { MemberRow } from './MemberRow';
import { useDriverStatuses } from './useDriverStatuses';

/** Lists active drivers, then other managers, then former members. */
function listRows(drivers: DriverStatus[], users: User[], search: string): (DriverStatus | User)[] {
  const matchingUsers = users.filter(user => matchesSearch(search, user.displayName, user.email));
  return [
    ...sortByActivity(
      drivers.filter(driver => matchesSearch(search, driver.displayName, driver.unitNo)),
    ),
    ...matchingUsers.filter(user => user.active && user.role === 'manager'),
    ...matchingUsers.filter(user => !user.active),
  ];
}

export function DriversTab(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(30);
  const statusQuery = useDriverStatuses();
  const userQuery = useListUsersQuery();
  const ownId = useAccount().user.id;
  const otherUsers = userQuery.data?.filter(user => user.id !== ownId) ?? [];
  const [search, setSearch] = useState('');
  const empty = search ? (
    <EmptyState icon="search-outline" title={t('common.noMatches')} />
  ) : (
    <EmptyState
      icon="people-outline"
      title={t('console.members.emptyTitle')}
      message={t('console.members.emptyMessage')}
      action={{ label: t('console.invite.title'), onPress: () => navigation.navigate('Invite') }}
    />
  );
  const renderRow = (row: DriverStatus | User): ReactNode =>
    'driverId' in row ? (
      <DriverStatusRow driver={row} now={now} />
    ) : (
      <MemberRow
        user={row}
        onPress={() => navigation.navigate('DriverDetail', { driverId: row.id })}
      />
    );
  return (
    <>
      <SearchField label={t('console.members.search')} value={search} onChange={setSearch} />
      <QueryView query={statusQuery}>
        {drivers => (
          <CardList
            items={listRows(drivers, otherUsers, search)}
            getKey={row => ('driverId' in row ? `status-${row.driverId}` : row.id)}
            renderItem={renderRow}
            empty={empty}
            onRefresh={() => Promise.all([statusQuery.refetch(), userQuery.refetch()])}
          />
        )}
      </QueryView>
    </>
  );
}
