import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListFormsQuery } from '../../../api/generated/endpoints';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { StackHeader } from '../../../components/Headers';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';

export function FormsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListFormsQuery();
  return (
    <Screen
      header={<StackHeader title={t('tasks.forms.title')} />}
      footer={
        <Button
          icon="add"
          label={t('tasks.forms.add')}
          onPress={() => navigation.navigate('FormEditor', {})}
        />
      }
      isScrollable={false}
    >
      <QueryView query={query}>
        {forms => (
          <CardList
            items={forms}
            getKey={form => form.id}
            renderItem={form => (
              <ListRow
                icon="list-outline"
                tone="info"
                title={form.name}
                subtitle={t('tasks.stepCount', { count: form.tiles.length })}
                onPress={() => navigation.navigate('FormEditor', { form })}
              />
            )}
            empty={
              <EmptyState
                icon="list-outline"
                title={t('tasks.forms.emptyTitle')}
                message={t('tasks.forms.emptyMessage')}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
