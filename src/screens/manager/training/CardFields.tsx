import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TrainingCardKind } from '../../../api/generated/endpoints';
import { fieldRules } from '../../../api/generated/fieldRules';
import { FormTextField } from '../../../components/form/FormTextField';
import { UploadField, type UploadedFile } from '../../../components/media/UploadField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { ModuleValues } from './moduleForm';

const KINDS: TrainingCardKind[] = ['text', 'image', 'video'];
const rules = fieldRules.TrainingCard;

export function CardFields({
  control,
  index,
}: {
  control: Control<ModuleValues>;
  index: number;
}): ReactNode {
  const { t } = useTranslation();
  const { field: kind } = useController({ control, name: `cards.${index}.kind` });
  const { field: fileId, fieldState } = useController({
    control,
    name: `cards.${index}.fileId`,
    rules: {
      validate: (id, { cards }) =>
        id !== '' || cards[index].kind === 'text' || t('training.editor.fileRequired'),
    },
  });
  const [fileName, setFileName] = useState<string>();
  const kindLabel = t(`training.editor.kinds.${kind.value}`);

  const handleFileChange = (file?: UploadedFile): void => {
    setFileName(file?.name);
    fileId.onChange(file?.fileId ?? '');
  };
  const selectKind = (selectedKind: TrainingCardKind): void => {
    if (selectedKind !== kind.value) {
      kind.onChange(selectedKind);
      handleFileChange(undefined);
    }
  };
  return (
    <>
      <SegmentedControl<TrainingCardKind>
        segments={KINDS.map(value => ({ value, label: t(`training.editor.kinds.${value}`) }))}
        selectedValue={kind.value}
        onSelect={selectKind}
      />
      {kind.value !== 'text' && (
        <UploadField
          key={kind.value}
          label={kindLabel}
          accept={[kind.value]}
          file={
            fileId.value
              ? { fileId: fileId.value, mimeType: `${kind.value}/*`, name: fileName ?? kindLabel }
              : undefined
          }
          onChange={handleFileChange}
          errorText={fieldState.error?.message}
        />
      )}
      <FormTextField
        control={control}
        name={`cards.${index}.heading`}
        rule={rules.heading}
        label={t('training.editor.heading')}
      />
      <FormTextField
        control={control}
        name={`cards.${index}.body`}
        rule={rules.body}
        kind="multiline"
        label={t('training.editor.body')}
      />
    </>
  );
}
