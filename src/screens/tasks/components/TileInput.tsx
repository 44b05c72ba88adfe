import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fieldRules } from '../../../api/generated/fieldRules';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChoiceRow } from '../../../components/ChoiceList';
import { Field } from '../../../components/form/Field';
import { TextBox } from '../../../components/form/TextBox';
import { Column, Row } from '../../../components/Layout';
import { PhotoField } from '../../../components/media/PhotoField';
import { ScannerSheet } from '../../../components/media/ScannerSheet';
import { SignatureField } from '../../../components/media/SignatureField';
import {
  isIncompleteNumber,
  toggleSign,
  type TileEntry,
  type TileState,
} from '../../../domain/tasks/workflow';
import { useTheme } from '../../../theme/ThemeContext';
import { radii } from '../../../theme/tokens';

const rules = fieldRules.TaskAnswer;

type Props = { state: TileState; entry: TileEntry; onChange(entry: TileEntry): void };

function FreeTextInput({ state, entry, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TextBox
      kind="multiline"
      accessibilityLabel={state.tile.label}
      placeholder={t('tasks.workflow.yourAnswer')}
      value={entry.text ?? ''}
      maxLength={rules.text.maxLength}
      onChangeText={text => onChange({ text })}
    />
  );
}

function NumberInput({ state, entry: { text = '' }, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const error = isIncompleteNumber(text) ? undefined : state.error;
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Column fill>
          <TextBox
            kind="decimal"
            accessibilityLabel={state.tile.label}
            placeholder={t('tasks.workflow.yourAnswer')}
            value={text}
            maxLength={20}
            isInvalid={error !== undefined}
            onChangeText={nextText => onChange({ text: nextText })}
          />
        </Column>
        {/* The decimal keypad of iOS has no minus key. */}
        <Button
          variant="secondary"
          label="+/−"
          accessibilityLabel={t('tasks.workflow.changeSign')}
          onPress={() => onChange({ text: toggleSign(text) })}
        />
      </Row>
      {error && (
        <AppText variant="caption" tone="danger" role="alert">
          {t(`tasks.workflow.errors.${error}`)}
        </AppText>
      )}
    </Column>
  );
}

function PhotoInput({ state, entry, onChange }: Props): ReactNode {
  const { fileIds = [] } = entry;
  return (
    <PhotoField
      isLabelHidden
      size={fileIds.length === 0 ? 'large' : 'thumbnails'}
      label={state.tile.label}
      fileIds={fileIds}
      maxCount={rules.fileIds.maxItems}
      onChange={nextFileIds => onChange({ fileIds: nextFileIds })}
    />
  );
}

function SignatureInput({ state, entry, onChange }: Props): ReactNode {
  return (
    <SignatureField
      isLabelHidden
      label={state.tile.label}
      fileId={entry.fileIds?.[0]}
      onChange={fileId => onChange({ fileIds: fileId ? [fileId] : [] })}
    />
  );
}

function ScanInput({ state, entry, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const handleScanned = (code: string): void => {
    setIsScanning(false);
    // A 2D barcode can hold NUL and more text than the API accepts.
    onChange({ text: code.replaceAll('\0', '').slice(0, rules.text.maxLength) });
  };
  return (
    <>
      <Button
        variant="secondary"
        icon="barcode-outline"
        label={t('tasks.workflow.scan')}
        onPress={() => setIsScanning(true)}
      />
      <Field label={t('tasks.workflow.typeCode')}>
        <TextBox
          kind="identifier"
          accessibilityLabel={t('tasks.workflow.typeCode')}
          value={entry.text ?? ''}
          maxLength={rules.text.maxLength}
          onChangeText={text => onChange({ text })}
        />
      </Field>
      {isScanning && (
        <ScannerSheet
          title={state.tile.label}
          onScanned={handleScanned}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}

function CheckInput({ entry: { checked = false }, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { background } = useTheme().tones[checked ? 'info' : 'neutral'];
  return (
    <View style={[styles.checkbox, { backgroundColor: background }]}>
      <ChoiceRow
        role="checkbox"
        label={t('tasks.answers.yes')}
        isSelected={checked}
        onPress={() => onChange({ checked: !checked })}
      />
    </View>
  );
}

const INPUTS = {
  text: FreeTextInput,
  number: NumberInput,
  photo: PhotoInput,
  signature: SignatureInput,
  scan: ScanInput,
  check: CheckInput,
};

export function TileInput(props: Props): ReactNode {
  const Input = INPUTS[props.state.tile.kind];
  return <Input {...props} />;
}

const styles = StyleSheet.create({ checkbox: { borderRadius: radii.input } });
