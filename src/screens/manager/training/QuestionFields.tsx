import type { ReactNode } from 'react';
import { useFieldArray, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fieldRules } from '../../../api/generated/fieldRules';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/form/FormTextField';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme/tokens';
import { buildEmptyOption, MINIMUM_OPTION_COUNT, type ModuleValues } from './moduleForm';

const rules = fieldRules.QuizQuestion;

export function QuestionFields({
  form,
  index,
}: {
  form: UseFormReturn<ModuleValues>;
  index: number;
}): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const optionsName = `quiz.${index}.options` as const;
  const { fields, append, remove } = useFieldArray({
    control,
    name: optionsName,
    rules: { validate: values => values.some(option => option.isCorrect) },
  });
  const options = useWatch({ control, name: optionsName }) ?? [];
  const isAnswerMissing = form.formState.isSubmitted && !options.some(option => option.isCorrect);

  const markCorrect = (correctIndex: number): void => {
    fields.forEach((_, optionIndex) =>
      form.setValue(`${optionsName}.${optionIndex}.isCorrect`, optionIndex === correctIndex, {
        shouldDirty: true,
      }),
    );
  };
  return (
    <>
      <FormTextField
        control={control}
        name={`quiz.${index}.text`}
        rule={rules.text}
        kind="multiline"
        label={t('training.editor.questionText')}
      />
      <Column role="radiogroup">
        {fields.map(({ id }, optionIndex) => {
          const number = optionIndex + 1;
          const name = t('training.editor.option', { number });
          const isCorrect = options[optionIndex]?.isCorrect ?? false;
          return (
            <Row key={id} gap="none" align="flex-start">
              <Touchable
                role="radio"
                aria-checked={isCorrect}
                accessibilityLabel={t('training.editor.markCorrect', { number })}
                onPress={() => markCorrect(optionIndex)}
                style={styles.besideInput}
              >
                <Icon
                  name={isCorrect ? 'checkmark-circle' : 'ellipse-outline'}
                  size={28}
                  color={isCorrect ? 'success' : 'muted'}
                />
              </Touchable>
              <Column fill>
                <FormTextField
                  control={control}
                  name={`${optionsName}.${optionIndex}.text`}
                  rule={rules.text}
                  label={name}
                />
              </Column>
              {fields.length > MINIMUM_OPTION_COUNT && (
                <View style={styles.besideInput}>
                  <IconButton
                    icon="close"
                    variant="plain"
                    accessibilityLabel={t('training.editor.remove', { name })}
                    onPress={() => remove(optionIndex)}
                  />
                </View>
              )}
            </Row>
          );
        })}
      </Column>
      <AppText
        variant="caption"
        color="muted"
        tone={isAnswerMissing ? 'danger' : undefined}
        role={isAnswerMissing ? 'alert' : undefined}
      >
        {t('training.editor.correctHint')}
      </AppText>
      {fields.length < rules.options.maxItems && (
        <Button
          variant="text"
          size="compact"
          icon="add"
          label={t('training.editor.addOption')}
          onPress={() => append(buildEmptyOption())}
        />
      )}
      <FormTextField
        control={control}
        name={`quiz.${index}.explanation`}
        rule={rules.explanation}
        kind="multiline"
        label={t('training.editor.explanation')}
      />
    </>
  );
}

const styles = StyleSheet.create({ besideInput: { marginTop: spacing.xl, alignItems: 'center' } });
