import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  useArchiveTrainingModuleMutation,
  type TrainingModule,
} from '../../../api/generated/endpoints';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { SectionTitle } from '../../../components/SectionTitle';
import { useAction } from '../../../hooks/useAction';
import { spacing } from '../../../theme/tokens';
import { LessonCard } from '../../training/components/LessonCard';
import { QuestionReview } from '../../training/components/QuestionReview';

/** The cards as a driver sees them, and the quiz with its answers. */
export function ModulePreview({
  module: { id, content, archived },
}: {
  module: TrainingModule;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { run, isRunning } = useAction();
  const [archiveModule] = useArchiveTrainingModuleMutation();
  const confirmArchival = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('training.library.archiveTitle'),
      message: t('training.library.archiveMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await run(() => archiveModule(id).unwrap(), t('training.library.archived')))
    ) {
      navigation.goBack();
    }
  };
  return (
    <ScrollView
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {content.cards.map((card, index) => (
        <LessonCard key={index} card={card} number={index + 1} />
      ))}
      {content.quiz.length > 0 && <SectionTitle>{t('training.editor.quiz')}</SectionTitle>}
      {content.quiz.map((question, index) => (
        <QuestionReview key={index} question={question} chosenIndex={question.answerIndex} />
      ))}
      {!archived && (
        <Button
          variant="secondary"
          icon="trash-outline"
          label={t('training.library.archive')}
          isLoading={isRunning}
          onPress={confirmArchival}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingBottom: spacing.xl } });
