import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListFormsQuery } from '../../../api/generated/endpoints';
import { StackHeader } from '../../../components/Headers';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { AssignTaskForm } from './AssignTaskForm';

/** Shows the fields once the fleet has a form to assign. */
export function AssignTaskScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListFormsQuery();
  if (query.data?.length) {
    return <AssignTaskForm forms={query.data} />;
  }
  return (
    <Screen header={<StackHeader title={t('tasks.assign.open')} />}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="list-outline"
            title={t('tasks.forms.emptyTitle')}
            message={t('tasks.forms.emptyMessage')}
            action={{
              label: t('tasks.forms.add'),
              onPress: () => navigation.navigate('FormEditor', {}),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
