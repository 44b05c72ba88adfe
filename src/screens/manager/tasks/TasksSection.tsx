import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { AssignedTaskList } from './AssignedTaskList';

export function TasksSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = (
    <Row gap="sm" align="stretch">
      <Button
        fill
        size="compact"
        variant="secondary"
        icon="list-outline"
        label={t('tasks.forms.title')}
        onPress={() => navigation.navigate('Forms')}
      />
      <Button
        fill
        size="compact"
        icon="add"
        label={t('tasks.assign.open')}
        onPress={() => navigation.navigate('AssignTask')}
      />
    </Row>
  );
  return <AssignedTaskList actions={actions} />;
}
