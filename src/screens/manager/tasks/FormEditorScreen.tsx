import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useCreateFormMutation,
  useDeleteFormMutation,
  useUpdateFormMutation,
  type Form,
  type FormRequest,
} from '../../../api/generated/endpoints';
import { fieldRules } from '../../../api/generated/fieldRules';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { useAction } from '../../../hooks/useAction';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSubmit } from '../../../hooks/useSubmit';
import { TileListEditor } from './TileListEditor';

export type FormEditorParams = { form?: Form };

function DeleteFormButton({ formId, onDeleted }: { formId: string; onDeleted(): void }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run, isRunning } = useAction();
  const [deleteForm] = useDeleteFormMutation();
  const handlePress = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('tasks.forms.deleteTitle'),
      message: t('tasks.forms.editHint'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await run(() => deleteForm(formId).unwrap()))) {
      onDeleted();
    }
  };
  return (
    <Button
      variant="text"
      icon="trash-outline"
      label={t('tasks.forms.delete')}
      isLoading={isRunning}
      onPress={handlePress}
    />
  );
}

export function FormEditorScreen({ route }: StaticScreenProps<FormEditorParams>): ReactNode {
  const savedForm = route.params.form;
  const { t } = useTranslation();
  const [createForm] = useCreateFormMutation();
  const [updateForm] = useUpdateFormMutation();
  const editor = useForm<FormRequest>({
    defaultValues: { name: savedForm?.name ?? '', tiles: savedForm?.tiles ?? [] },
  });
  const leaveScreen = useDiscardGuard(editor.formState.isDirty);
  const submission = useSubmit(editor, async formRequest => {
    await (
      savedForm ? updateForm({ formId: savedForm.id, formRequest }) : createForm(formRequest)
    ).unwrap();
    leaveScreen();
  });
  return (
    <FormScreen
      title={t(savedForm ? 'tasks.forms.edit' : 'tasks.forms.add')}
      submitLabel={t('common.save')}
      submission={submission}
    >
      <FormTextField
        control={editor.control}
        name="name"
        rule={fieldRules.FormRequest.name}
        label={t('tasks.forms.name')}
        hint={savedForm && t('tasks.forms.editHint')}
      />
      <TileListEditor control={editor.control} />
      {editor.formState.errors.tiles?.root && (
        <AppText variant="caption" tone="danger" role="alert">
          {t('tasks.forms.stepsRequired')}
        </AppText>
      )}
      {savedForm && <DeleteFormButton formId={savedForm.id} onDeleted={leaveScreen} />}
    </FormScreen>
  );
}
