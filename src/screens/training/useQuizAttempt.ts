import {
  useCreateQuizAttemptMutation,
  type AssignedModule,
  type QuizResult,
} from '../../api/generated/endpoints';
import { getDraftAnswers, type QuizDraft } from '../../domain/training';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useUserServices } from '../../hooks/useServices';
import type { LocalValueKey } from '../../services/LocalValues';

type QuizAttempt = {
  answerIndexes: QuizDraft['answerIndexes'];
  saveAnswer(questionIndex: number, answerIndex: number): Promise<void>;
  submitAnswers(): Promise<{ result: QuizResult; answerIndexes: number[] }>;
};

/** Keeps each answer on the phone until the server has graded the quiz. */
export function useQuizAttempt(module: AssignedModule): QuizAttempt {
  const { localValues } = useUserServices();
  const [createQuizAttempt] = useCreateQuizAttemptMutation();
  const draftKey: LocalValueKey<QuizDraft> = { name: `quizDraft/${module.id}` };
  const savedIndexes = getDraftAnswers(module, useLocalValue(draftKey));
  const { quizVersion } = module;
  return {
    answerIndexes: savedIndexes,
    saveAnswer: (questionIndex, answerIndex) =>
      localValues.set(draftKey, {
        quizVersion,
        answerIndexes: savedIndexes.map((saved, index) =>
          index === questionIndex ? answerIndex : saved,
        ),
      }),
    async submitAnswers() {
      const answerIndexes = savedIndexes.filter(index => index !== null);
      const result = await createQuizAttempt({
        moduleId: module.id,
        quizAttemptRequest: { quizVersion, answerIndexes },
      }).unwrap();
      await localValues.remove(draftKey);
      return { result, answerIndexes };
    },
  };
}
