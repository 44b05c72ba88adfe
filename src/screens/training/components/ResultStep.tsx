import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuizResult } from '../../../api/generated/endpoints';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { StackHeader } from '../../../components/Headers';
import { Row } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { MODULE_POINTS, PASSING_SCORE_PCT } from '../../../domain/training';
import { QuestionReview } from './QuestionReview';
import { RingHero } from './RingHero';

type Props = {
  title: string;
  result: QuizResult;
  answerIndexes: number[];
  onShowCards(): void;
  onRetake(): void;
};

export function ResultStep({
  title,
  result,
  answerIndexes,
  onShowCards,
  onRetake,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scorePct, correctCount, passed, isFirstPass, quiz } = result;
  const retakeAction = { label: t('training.result.retake'), onPress: onRetake };
  const [secondaryAction, mainAction] = passed
    ? [retakeAction, { label: t('common.done'), onPress: () => navigation.goBack() }]
    : [{ label: t('training.result.reviewCards'), onPress: onShowCards }, retakeAction];
  const footer = (
    <Row>
      <Button fill variant="secondary" {...secondaryAction} />
      <Button fill {...mainAction} />
    </Row>
  );
  return (
    <Screen header={<StackHeader title={title} />} footer={footer}>
      <RingHero
        fraction={scorePct / 100}
        value={`${scorePct}%`}
        isWarning={!passed}
        title={t(passed ? 'training.result.passed' : 'training.result.failed')}
        message={t('training.result.correctCount', { correctCount, total: quiz.length })}
      >
        {isFirstPass && (
          <Chip
            tone="success"
            icon="star"
            label={t('training.result.points', { points: MODULE_POINTS })}
          />
        )}
        {!passed && (
          <Chip
            tone="warning"
            label={t('training.result.passMark', { passingScorePct: PASSING_SCORE_PCT })}
          />
        )}
      </RingHero>
      <SectionTitle>{t('training.result.review')}</SectionTitle>
      {quiz.map((question, index) => (
        <QuestionReview key={index} question={question} chosenIndex={answerIndexes[index]} />
      ))}
    </Screen>
  );
}
