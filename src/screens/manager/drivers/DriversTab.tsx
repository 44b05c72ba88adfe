import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListUsersQuery, type User } from '../../../api/generated/endpoints';
import { Avatar } from '../../../components/Avatar';
import { CardList } from '../../../components/CardList';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { SearchField } from '../../../components/SearchField';
import { EmptyState } from '../../../components/States';
import { matchesSearch } from '../../../domain/text';
import { useAccount } from '../../../hooks/useServices';
import { MembershipSheet } from './MembershipSheet';

function MemberRow({ user, onPress }: { user: User; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const roleChip =
    user.role === 'manager' ? <Chip tone="info" label={t('common.roles.manager')} /> : undefined;
  return (
    <ListRow
      leading={<Avatar name={user.displayName} />}
      title={user.displayName}
      subtitle={user.email}
      trailing={user.active ? roleChip : <Chip label={t('console.members.deactivated')} />}
      onPress={onPress}
    />
  );
}

export function DriversTab(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListUsersQuery();
  const ownId = useAccount().user.id;
  const [search, setSearch] = useState('');
  const [selectedUser, setSelectedUser] = useState<User>();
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
  return (
    <>
      <SearchField label={t('console.members.search')} value={search} onChange={setSearch} />
      <QueryView query={query}>
        {users => (
          <CardList
            items={users.filter(
              user => user.id !== ownId && matchesSearch(search, user.displayName, user.email),
            )}
            getKey={user => user.id}
            renderItem={user => <MemberRow user={user} onPress={() => setSelectedUser(user)} />}
            empty={empty}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
      {selectedUser && (
        <MembershipSheet user={selectedUser} onClose={() => setSelectedUser(undefined)} />
      )}
    </>
  );
}
