import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { AssignedTaskList } from './AssignedTaskList';

export function TasksSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openAssignment = (): void => navigation.navigate('AssignTask');
  const actions = (
    <>
      <Button
        size="compact"
        variant="text"
        label={t('tasks.forms.title')}
        onPress={() => navigation.navigate('Forms')}
      />
      <IconButton
        variant="primary"
        icon="add"
        accessibilityLabel={t('tasks.assign.open')}
        onPress={openAssignment}
      />
    </>
  );
  return (
    <AssignedTaskList
      actions={actions}
      emptyAction={{ label: t('tasks.assign.open'), onPress: openAssignment }}
    />
  );
}
