import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { v7 as createUuid } from 'uuid';
import type { DefectReport, DvirItem, DvirItemCode } from '../../../api/generated/endpoints';
import { fieldRules } from '../../../api/generated/fieldRules';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/form/Field';
import { TextBox } from '../../../components/form/TextBox';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { PhotoField } from '../../../components/media/PhotoField';
import { Sheet } from '../../../components/Sheet';
import { useTheme } from '../../../theme/ThemeContext';
import { radii } from '../../../theme/tokens';

const rules = fieldRules.DefectReport;

type Props = {
  code: DvirItemCode;
  unitNo: string;
  savedDefect?: DefectReport;
  /** Called at each change, so that closing the sheet or the app loses nothing. */
  onChange(item: DvirItem): void;
  onClose(): void;
};

export function DefectSheet({ code, unitNo, savedDefect, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  // The sheet's portal renders one pass after its parent, so the note's input keeps its own text.
  const [initialDefect] = useState<DefectReport>(
    () => savedDefect ?? { id: createUuid(), note: '', unsafe: false, photoFileIds: [] },
  );
  const [isSaveAttempted, setIsSaveAttempted] = useState(false);
  const defect = savedDefect ?? initialDefect;
  const isNoteMissing = defect.note.trim() === '';
  const errorText =
    isSaveAttempted && isNoteMissing ? t('inspections.defect.noteRequired') : undefined;
  const unsafeTone = defect.unsafe ? 'danger' : 'neutral';

  const editDefect = (changes: Partial<DefectReport>): void =>
    onChange({ code, passed: false, defect: { ...defect, ...changes } });
  const markPassed = (): void => {
    onChange({ code, passed: true });
    onClose();
  };
  return (
    <Sheet title={t(`inspections.defectQuestions.${code}`)} onClose={onClose}>
      <Field label={t('inspections.defect.note')} errorText={errorText}>
        <TextBox
          kind="multiline"
          accessibilityLabel={t('inspections.defect.note')}
          defaultValue={initialDefect.note}
          maxLength={rules.note.maxLength}
          isInvalid={errorText !== undefined}
          onChangeText={note => editDefect({ note })}
        />
      </Field>
      <PhotoField
        isLabelHidden
        label={t('inspections.defect.photos')}
        fileIds={defect.photoFileIds}
        maxCount={rules.photoFileIds.maxItems}
        onChange={photoFileIds => editDefect({ photoFileIds })}
      />
      <Row padding="md" style={[styles.unsafe, { backgroundColor: tones[unsafeTone].background }]}>
        <Icon name="warning" tone={unsafeTone} />
        <Column gap="none" fill>
          <AppText variant="strong" tone={unsafeTone}>
            {t('inspections.defect.unsafe')}
          </AppText>
          <AppText variant="caption" tone={unsafeTone}>
            {t('inspections.defect.unsafeHint', { unitNo })}
          </AppText>
        </Column>
        <Switch
          aria-label={t('inspections.defect.unsafe')}
          value={defect.unsafe}
          color={colors.alarm}
          hitSlop={12}
          onValueChange={unsafe => editDefect({ unsafe })}
        />
      </Row>
      <Button
        label={t('inspections.defect.save')}
        onPress={isNoteMissing ? () => setIsSaveAttempted(true) : onClose}
      />
      {savedDefect && (
        <Button
          variant="text"
          size="compact"
          label={t('inspections.defect.clear')}
          onPress={markPassed}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ unsafe: { borderRadius: radii.card } });
