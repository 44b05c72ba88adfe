import type { CoachingTask, SafetyEvent, SafetySummary } from '../../api/generated/endpoints';
import type { ItemOfKind } from '../records';

/** What the driver did on this phone, which the server may not have yet. Each list is oldest first. */
export type SafetyResponses = {
  acknowledgements: ItemOfKind<'safetyAcknowledgement'>[];
  comments: ItemOfKind<'safetyComment'>[];
  completions: ItemOfKind<'coachingCompletion'>[];
  trainingViews: ItemOfKind<'trainingView'>[];
};

function applyToEvent(event: SafetyEvent, responses: SafetyResponses): SafetyEvent {
  const acknowledgement = responses.acknowledgements.find(
    item => item.payload.eventId === event.id,
  );
  const comment = responses.comments.filter(item => item.payload.eventId === event.id).at(-1);
  const isCommentNewer =
    comment &&
    (!event.commentedAt || Date.parse(comment.occurredAt) > Date.parse(event.commentedAt));
  return {
    ...event,
    acknowledgedAt: event.acknowledgedAt ?? acknowledgement?.occurredAt,
    driverComment: isCommentNewer ? comment.payload.text : event.driverComment,
  };
}

function applyToCoachingTask(task: CoachingTask, responses: SafetyResponses): CoachingTask {
  const { module } = task;
  const completion = responses.completions.find(item => item.payload.coachingTaskId === task.id);
  const isViewedHere = responses.trainingViews.some(item => item.payload.moduleId === module?.id);
  return {
    ...task,
    completedAt: task.completedAt ?? completion?.occurredAt,
    module: module && { ...module, isViewed: module.isViewed || isViewedHere },
  };
}

/** Returns `summary` as it will be once `responses` have reached the server. */
export function applySafetyResponses(
  summary: SafetySummary,
  responses: SafetyResponses,
): SafetySummary {
  return {
    ...summary,
    events: summary.events.map(event => applyToEvent(event, responses)),
    coachingTasks: summary.coachingTasks.map(task => applyToCoachingTask(task, responses)),
  };
}

export function countOpenSafetyItems({ events, coachingTasks }: SafetySummary): number {
  return (
    events.filter(event => !event.acknowledgedAt).length +
    coachingTasks.filter(task => !task.completedAt).length
  );
}

/** Returns what the driver must still view before completing `task`. Its note and photo are on its screen. */
export function findUnviewedMaterial(
  task: CoachingTask,
  watchedFileId: string | undefined,
): 'clip' | 'training' | undefined {
  const media = task.event?.media;
  if (media?.kind === 'video' && media.fileId !== watchedFileId) {
    return 'clip';
  }
  return task.module && !task.module.isViewed ? 'training' : undefined;
}
