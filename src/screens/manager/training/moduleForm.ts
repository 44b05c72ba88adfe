import type { TrainingCardKind, TrainingContent } from '../../../api/generated/endpoints';

export type CardValues = { kind: TrainingCardKind; heading: string; body: string; fileId: string };

/** A field array needs objects, and a mark on the option stays right when another option is removed. */
export type OptionValues = { text: string; isCorrect: boolean };
export type QuestionValues = { text: string; options: OptionValues[]; explanation: string };
export type ModuleValues = { title: string; cards: CardValues[]; quiz: QuestionValues[] };

export const MINIMUM_OPTION_COUNT = 2;

export function buildEmptyCard(): CardValues {
  return { kind: 'text', heading: '', body: '', fileId: '' };
}

export function buildEmptyOption(): OptionValues {
  return { text: '', isCorrect: false };
}

export function buildEmptyQuestion(): QuestionValues {
  return {
    text: '',
    options: Array.from({ length: MINIMUM_OPTION_COUNT }, buildEmptyOption),
    explanation: '',
  };
}

export function toModuleValues(content?: TrainingContent): ModuleValues {
  if (!content) {
    return { title: '', cards: [buildEmptyCard()], quiz: [] };
  }
  return {
    title: content.title,
    cards: content.cards.map(card => ({ ...card, fileId: card.fileId ?? '' })),
    quiz: content.quiz.map(({ text, options, answerIndex, explanation }) => ({
      text,
      options: options.map((option, index) => ({ text: option, isCorrect: index === answerIndex })),
      explanation,
    })),
  };
}

export function toTrainingContent({ title, cards, quiz }: ModuleValues): TrainingContent {
  return {
    title,
    cards: cards.map(({ kind, heading, body, fileId }) => ({
      kind,
      heading,
      body,
      fileId: fileId || undefined,
    })),
    quiz: quiz.map(({ text, options, explanation }) => ({
      text,
      options: options.map(option => option.text),
      answerIndex: options.findIndex(option => option.isCorrect),
      explanation,
    })),
  };
}
