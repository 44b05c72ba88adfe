import { applyViews, getDraftAnswers, getTrainingStatus } from './training';

function buildModule(questionCount) {
  const progress = { assignedAt: '2026-06-10T12:00:00Z', attemptCount: 0 };
  return { id: 'module', quizVersion: 2, questions: Array(questionCount).fill({}), progress };
}

function getStatusAfterView(module, occurredAt) {
  return getTrainingStatus(
    applyViews(module, [{ occurredAt, payload: { moduleId: module.id } }]).progress,
  );
}

it('passes a module without a quiz once it is viewed', () => {
  expect(getStatusAfterView(buildModule(0), '2026-06-10T13:00:00Z')).toBe('passed');
});

it('leaves the quiz of a viewed module open', () => {
  expect(getStatusAfterView(buildModule(1), '2026-06-10T13:00:00Z')).toBe('viewed');
});

it('ignores a view from before the assignment', () => {
  expect(getStatusAfterView(buildModule(0), '2026-06-10T11:00:00Z')).toBe('notStarted');
});

it('restores saved answers', () => {
  expect(getDraftAnswers(buildModule(2), { quizVersion: 2, answerIndexes: [1, null] })).toEqual([
    1,
    null,
  ]);
});

it('drops answers to an earlier version of the quiz', () => {
  expect(getDraftAnswers(buildModule(2), { quizVersion: 1, answerIndexes: [1, 0] })).toEqual([
    null,
    null,
  ]);
});
