import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FormRequest, FormTileKind } from '../../../api/generated/endpoints';
import { fieldRules } from '../../../api/generated/fieldRules';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/form/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { SwitchRow } from '../../../components/ListRow';
import { TintedIcon } from '../../../components/TintedIcon';
import { TILE_KIND_ICONS } from '../../tasks/taskText';

type Props = {
  control: Control<FormRequest>;
  index: number;
  kind: FormTileKind;
  isLast: boolean;
  onMove(toIndex: number): void;
  onRemove(): void;
};

export function TileEditor({ control, index, kind, isLast, onMove, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const { field: required } = useController({ control, name: `tiles.${index}.required` });
  const number = index + 1;
  return (
    <Card padding="none" gap="none">
      <Column padding="md" gap="sm">
        <Row gap="none">
          <Row fill gap="sm">
            <TintedIcon icon={TILE_KIND_ICONS[kind]} tone="info" size="small" />
            <AppText variant="strong">{t(`tasks.kinds.${kind}`)}</AppText>
          </Row>
          <IconButton
            variant="plain"
            icon="arrow-up"
            accessibilityLabel={t('tasks.forms.moveUp', { number })}
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            variant="plain"
            icon="arrow-down"
            accessibilityLabel={t('tasks.forms.moveDown', { number })}
            isDisabled={isLast}
            onPress={() => onMove(index + 1)}
          />
          <IconButton
            variant="plain"
            icon="trash-outline"
            accessibilityLabel={t('tasks.forms.removeStep', { number })}
            onPress={onRemove}
          />
        </Row>
        <FormTextField
          control={control}
          name={`tiles.${index}.label`}
          rule={fieldRules.FormTile.label}
          label={t('tasks.forms.stepLabel', { number })}
        />
      </Column>
      <SwitchRow
        title={t('tasks.workflow.required')}
        isOn={required.value}
        onChange={required.onChange}
      />
    </Card>
  );
}
