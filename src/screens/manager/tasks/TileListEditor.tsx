import { useState, type ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v7 as createUuid } from 'uuid';
import type { FormRequest, FormTileKind } from '../../../api/generated/endpoints';
import { fieldRules } from '../../../api/generated/fieldRules';
import { Button } from '../../../components/Button';
import { ChoiceSheet } from '../../../components/ChoiceList';
import { SectionTitle } from '../../../components/SectionTitle';
import { TILE_KIND_ICONS } from '../../tasks/taskText';
import { TileEditor } from './TileEditor';

const TILE_KINDS = Object.keys(TILE_KIND_ICONS) as FormTileKind[];
const MAX_TILE_COUNT = fieldRules.FormRequest.tiles.maxItems;

export function TileListEditor({ control }: { control: Control<FormRequest> }): ReactNode {
  const { t } = useTranslation();
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  const { fields, append, move, remove } = useFieldArray({
    control,
    name: 'tiles',
    rules: { required: true },
  });
  const isFull = fields.length >= MAX_TILE_COUNT;
  return (
    <>
      <SectionTitle>{t('tasks.forms.steps')}</SectionTitle>
      {fields.map(({ id, kind }, index) => (
        <TileEditor
          key={id}
          control={control}
          index={index}
          kind={kind}
          isLast={index === fields.length - 1}
          onMove={toIndex => move(index, toIndex)}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={
          isFull ? t('tasks.forms.stepLimit', { count: MAX_TILE_COUNT }) : t('tasks.forms.addStep')
        }
        isDisabled={isFull}
        onPress={() => setIsChoosingKind(true)}
      />
      {isChoosingKind && (
        <ChoiceSheet
          title={t('tasks.forms.addStep')}
          choices={TILE_KINDS.map(value => ({
            value,
            label: t(`tasks.kinds.${value}`),
            icon: TILE_KIND_ICONS[value],
            tone: 'info',
          }))}
          onSelect={kind => append({ id: createUuid(), kind, label: '', required: true })}
          onClose={() => setIsChoosingKind(false)}
        />
      )}
    </>
  );
}
