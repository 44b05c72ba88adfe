import { useRef, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateDocumentMutation } from '../../../api/generated/endpoints';
import { fieldRules } from '../../../api/generated/fieldRules';
import { Card } from '../../../components/Card';
import { ChoiceList } from '../../../components/ChoiceList';
import { DriverPickerField } from '../../../components/form/DriverPickerField';
import { Field } from '../../../components/form/Field';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { UploadField, type UploadedFile } from '../../../components/media/UploadField';
import { useToast } from '../../../components/ToastProvider';
import { suggestTitle } from '../../../domain/files';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSubmit } from '../../../hooks/useSubmit';

type Values = {
  file: UploadedFile | null;
  title: string;
  audience: 'fleet' | 'driver';
  driverIds: string[];
};

export function DocumentFormScreen(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createDocument] = useCreateDocumentMutation();
  const form = useForm<Values>({
    defaultValues: { file: null, title: '', audience: 'fleet', driverIds: [] },
  });
  const { control } = form;
  const file = useController({
    control,
    name: 'file',
    rules: { required: t('documents.fileRequired') },
  });
  const { field: audience } = useController({ control, name: 'audience' });
  const drivers = useController({
    control,
    name: 'driverIds',
    rules: {
      validate: (ids, values) =>
        values.audience === 'fleet' || ids.length > 0 || t('common.drivers.required'),
    },
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmit(form, async values => {
    const driverId = values.audience === 'driver' ? values.driverIds[0] : undefined;
    await createDocument({ title: values.title, fileId: values.file!.fileId, driverId }).unwrap();
    showToast({ tone: 'success', message: t('documents.shared') });
    leaveScreen();
  });

  // A suggested title follows the file. A typed one stays.
  const suggestedTitleRef = useRef('');
  const handleFileChange = (uploadedFile?: UploadedFile): void => {
    file.field.onChange(uploadedFile ?? null);
    if (uploadedFile && ['', suggestedTitleRef.current].includes(form.getValues('title'))) {
      suggestedTitleRef.current = suggestTitle(uploadedFile.name);
      form.setValue('title', suggestedTitleRef.current, { shouldValidate: true });
    }
  };
  return (
    <FormScreen
      title={t('documents.add')}
      submitLabel={t('documents.submit')}
      submission={submission}
    >
      <Card>
        <UploadField
          label={t('documents.file')}
          accept={['pdf', 'image']}
          file={file.field.value ?? undefined}
          onChange={handleFileChange}
          errorText={file.fieldState.error?.message}
        />
      </Card>
      <FormTextField
        control={control}
        name="title"
        rule={fieldRules.DocumentRequest.title}
        label={t('documents.name')}
      />
      <Field label={t('documents.audience')}>
        <Card padding="none">
          <ChoiceList<Values['audience']>
            choices={[
              {
                value: 'fleet',
                label: t('documents.wholeFleet'),
                description: t('documents.wholeFleetHint'),
                icon: 'people-outline',
                tone: 'info',
              },
              {
                value: 'driver',
                label: t('documents.oneDriver'),
                icon: 'person-outline',
                tone: 'violet',
              },
            ]}
            selectedValue={audience.value}
            onSelect={audience.onChange}
          />
        </Card>
      </Field>
      {audience.value === 'driver' && (
        <DriverPickerField
          label={t('documents.driver')}
          driverIds={drivers.field.value}
          onChange={drivers.field.onChange}
          errorText={drivers.fieldState.error?.message}
        />
      )}
    </FormScreen>
  );
}
