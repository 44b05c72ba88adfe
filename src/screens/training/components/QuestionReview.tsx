import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuizQuestion } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';

function AnswerLine({ isCorrect, text }: { isCorrect: boolean; text: string }): ReactNode {
  const tone = isCorrect ? 'success' : 'danger';
  return (
    <Row gap="sm">
      <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} size={20} tone={tone} />
      <AppText variant="label" tone={tone}>
        {text}
      </AppText>
    </Row>
  );
}

/** A question with its correct answer and, when it differs, the one at `chosenIndex`. */
export function QuestionReview({
  question,
  chosenIndex,
}: {
  question: QuizQuestion;
  chosenIndex: number;
}): ReactNode {
  const { t } = useTranslation();
  const { text, options, answerIndex, explanation } = question;
  return (
    <Card gap="sm">
      <AppText variant="strong">{text}</AppText>
      {chosenIndex !== answerIndex && (
        <AnswerLine
          isCorrect={false}
          text={t('training.result.yourAnswer', { answer: options[chosenIndex] })}
        />
      )}
      <AnswerLine isCorrect text={t('training.result.correct', { answer: options[answerIndex] })} />
      {explanation ? (
        <AppText variant="caption" color="muted">
          {explanation}
        </AppText>
      ) : null}
    </Card>
  );
}
