import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AssignedModule, QuizResult } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { StackHeader } from '../../../components/Headers';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { Touchable } from '../../../components/Touchable';
import { PASSING_SCORE_PCT } from '../../../domain/training';
import { useAction } from '../../../hooks/useAction';
import { useAppSelector } from '../../../store/hooks';
import { useTheme } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';
import { useQuizAttempt } from '../useQuizAttempt';
import { StepBar } from './StepBar';

type Props = {
  module: AssignedModule;
  onShowCards(): void;
  onGraded(result: QuizResult, answerIndexes: number[]): void;
};

function AnswerOption({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected: boolean;
  onPress(): void;
}): ReactNode {
  const { colors, tones } = useTheme();
  const surface = isSelected
    ? { backgroundColor: tones.info.background, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.card };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.option, surface]}
    >
      <Row>
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={24}
          color={isSelected ? 'accent' : 'muted'}
        />
        <AppText variant="strong">{label}</AppText>
      </Row>
    </Touchable>
  );
}

export function QuizStep({ module, onShowCards, onGraded }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useAppSelector(state => state.device.isOnline);
  const { answerIndexes, saveAnswer, submitAnswers } = useQuizAttempt(module);
  const saveAction = useAction();
  const submitAction = useAction();
  const [questionIndex, setQuestionIndex] = useState(0);
  const { questions } = module;
  const { text, options } = questions[questionIndex];
  const isLastQuestion = questionIndex === questions.length - 1;

  const submitQuiz = async (): Promise<void> => {
    const attempt = await submitAnswers();
    onGraded(attempt.result, attempt.answerIndexes);
  };
  const footer = (
    <Row>
      <Button
        fill
        variant="secondary"
        label={t('training.previous')}
        onPress={() => (questionIndex === 0 ? onShowCards() : setQuestionIndex(questionIndex - 1))}
      />
      <Button
        fill
        label={t(isLastQuestion ? 'training.submitAnswers' : 'common.next')}
        isDisabled={answerIndexes[questionIndex] === null}
        isLoading={submitAction.isRunning}
        onPress={() =>
          isLastQuestion ? submitAction.run(submitQuiz) : setQuestionIndex(questionIndex + 1)
        }
      />
    </Row>
  );
  const subtitle = t('training.questionPosition', {
    number: questionIndex + 1,
    total: questions.length,
  });
  return (
    <Screen header={<StackHeader title={module.title} subtitle={subtitle} />} footer={footer}>
      <StepBar stepCount={questions.length} currentIndex={questionIndex} />
      <AppText variant="title" role="heading" aria-live="polite" style={styles.question}>
        {text}
      </AppText>
      <Column role="radiogroup" aria-label={text}>
        {options.map((option, index) => (
          <AnswerOption
            key={index}
            label={option}
            isSelected={answerIndexes[questionIndex] === index}
            onPress={() => saveAction.run(() => saveAnswer(questionIndex, index))}
          />
        ))}
      </Column>
      <AppText variant="caption" color="muted" align="center">
        {isOnline
          ? t('training.passHint', { passingScorePct: PASSING_SCORE_PCT })
          : t('training.offlineHint')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { marginVertical: spacing.md },
  option: { minHeight: 60, padding: spacing.md, borderWidth: 2, borderRadius: radii.card },
});
