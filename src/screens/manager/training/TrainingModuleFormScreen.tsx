import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useCreateTrainingModuleMutation,
  useUpdateTrainingModuleMutation,
  type TrainingModule,
} from '../../../api/generated/endpoints';
import { fieldRules } from '../../../api/generated/fieldRules';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { SectionTitle } from '../../../components/SectionTitle';
import { useToast } from '../../../components/ToastProvider';
import { PASSING_SCORE_PCT } from '../../../domain/training';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSubmit } from '../../../hooks/useSubmit';
import { CardFields } from './CardFields';
import { EditorCard } from './EditorCard';
import {
  buildEmptyCard,
  buildEmptyQuestion,
  toModuleValues,
  toTrainingContent,
  type ModuleValues,
} from './moduleForm';
import { QuestionFields } from './QuestionFields';

const rules = fieldRules.TrainingContent;

export type TrainingModuleFormParams = { module?: TrainingModule };

export function TrainingModuleFormScreen({
  route,
}: StaticScreenProps<TrainingModuleFormParams>): ReactNode {
  const { module } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const [createModule] = useCreateTrainingModuleMutation();
  const [updateModule] = useUpdateTrainingModuleMutation();
  const form = useForm<ModuleValues>({ defaultValues: toModuleValues(module?.content) });
  const { control, getValues } = form;
  const cards = useFieldArray({ control, name: 'cards' });
  const quiz = useFieldArray({ control, name: 'quiz' });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmit(form, async values => {
    const trainingContent = toTrainingContent(values);
    await (
      module
        ? updateModule({ moduleId: module.id, trainingContent })
        : createModule(trainingContent)
    ).unwrap();
    showToast({ tone: 'success', message: t('common.saved') });
    leaveScreen();
  });

  // The form is long, and an invalid file or answer mark cannot take the focus.
  const submitOrWarn = async (): Promise<void> => {
    await submission.submit();
    if (form.getFieldState('cards').invalid || form.getFieldState('quiz').invalid) {
      showToast({ tone: 'danger', message: t('training.editor.incomplete') });
    }
  };
  return (
    <FormScreen
      title={t(module ? 'training.editor.edit' : 'training.library.add')}
      submitLabel={t('common.save')}
      submission={{ ...submission, submit: submitOrWarn }}
    >
      {module?.isTranslated && (
        <Banner
          tone="info"
          icon="language-outline"
          title={t('training.editor.translatedTitle')}
          message={t('training.editor.translatedMessage')}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        rule={rules.title}
        label={t('training.editor.title')}
      />
      <SectionTitle>{t('training.editor.cards')}</SectionTitle>
      {cards.fields.map(({ id }, index) => (
        <EditorCard
          key={id}
          name={t('training.editor.card', { number: index + 1 })}
          index={index}
          itemCount={cards.fields.length}
          minimumCount={1}
          hasContent={() =>
            getValues([
              `cards.${index}.heading`,
              `cards.${index}.body`,
              `cards.${index}.fileId`,
            ]).some(Boolean)
          }
          onMove={cards.move}
          onRemove={cards.remove}
        >
          <CardFields control={control} index={index} />
        </EditorCard>
      ))}
      {cards.fields.length < rules.cards.maxItems && (
        <Button
          variant="secondary"
          icon="add"
          label={t('training.editor.addCard')}
          onPress={() => cards.append(buildEmptyCard(), { shouldFocus: false })}
        />
      )}
      <SectionTitle>{t('training.editor.quiz')}</SectionTitle>
      <AppText variant="caption" color="muted">
        {t('training.editor.quizHint', { passingScorePct: PASSING_SCORE_PCT })}
      </AppText>
      {quiz.fields.map(({ id }, index) => (
        <EditorCard
          key={id}
          name={t('training.editor.question', { number: index + 1 })}
          index={index}
          itemCount={quiz.fields.length}
          minimumCount={0}
          hasContent={() =>
            [getValues(`quiz.${index}`), ...getValues(`quiz.${index}.options`)].some(
              ({ text }) => text,
            )
          }
          onMove={quiz.move}
          onRemove={quiz.remove}
        >
          <QuestionFields form={form} index={index} />
        </EditorCard>
      ))}
      {quiz.fields.length < rules.quiz.maxItems && (
        <Button
          variant="secondary"
          icon="add"
          label={t('training.editor.addQuestion')}
          onPress={() => quiz.append(buildEmptyQuestion())}
        />
      )}
    </FormScreen>
  );
}
