import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssignedModule, QuizResult } from '../../api/generated/endpoints';
import { StackHeader } from '../../components/Headers';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useUserServices } from '../../hooks/useServices';
import { CardsStep } from './components/CardsStep';
import { CompletionStep } from './components/CompletionStep';
import { QuizStep } from './components/QuizStep';
import { ResultStep } from './components/ResultStep';
import { useAssignedModules } from './useAssignedModules';

export type TrainingModuleParams = { moduleId: string };

type Step =
  | { name: 'cards' }
  | { name: 'quiz' }
  | { name: 'completion'; isFirstPass: boolean }
  | { name: 'result'; result: QuizResult; answerIndexes: number[] };

function Lesson({ module }: { module: AssignedModule }): ReactNode {
  const { outbox, native } = useUserServices();
  const [step, setStep] = useState<Step>({ name: 'cards' });
  const hasQuiz = module.questions.length > 0;

  const finishCards = async (): Promise<void> => {
    await outbox.enqueue('trainingView', { moduleId: module.id });
    setStep(
      hasQuiz ? { name: 'quiz' } : { name: 'completion', isFirstPass: !module.progress.passedAt },
    );
  };
  const showResult = (result: QuizResult, answerIndexes: number[]): void => {
    native.playHaptic(result.passed ? 'success' : 'warning');
    setStep({ name: 'result', result, answerIndexes });
  };
  const showCards = (): void => setStep({ name: 'cards' });

  if (step.name === 'quiz' && hasQuiz) {
    return (
      <QuizStep
        key={module.quizVersion}
        module={module}
        onShowCards={showCards}
        onGraded={showResult}
      />
    );
  }
  if (step.name === 'result') {
    return (
      <ResultStep
        title={module.title}
        result={step.result}
        answerIndexes={step.answerIndexes}
        onShowCards={showCards}
        onRetake={() => setStep({ name: 'quiz' })}
      />
    );
  }
  if (step.name === 'completion') {
    return <CompletionStep module={module} isFirstPass={step.isFirstPass} />;
  }
  return <CardsStep key={module.cards.length} module={module} onFinish={finishCards} />;
}

export function TrainingModuleScreen({
  route,
}: StaticScreenProps<TrainingModuleParams>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAssignedModules();
  const module = query.currentData?.find(({ id }) => id === route.params.moduleId);
  if (module) {
    return <Lesson key={module.id} module={module} />;
  }
  // A notification can open a module that the cached list lacks, so only a fresh list proves it gone.
  const isListFresh = !query.isFetching && !query.error;
  return (
    <Screen header={<StackHeader title={t('training.title')} />}>
      <QueryView query={{ ...query, currentData: isListFresh ? query.currentData : undefined }}>
        {() => (
          <EmptyState
            icon="school-outline"
            tone="neutral"
            title={t('training.goneTitle')}
            action={{
              label: t('training.goneAction'),
              onPress: () => navigation.navigate('Training', undefined, { pop: true }),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
