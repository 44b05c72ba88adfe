import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '.';
import { api } from '../api/generated/endpoints';
import { applyTaskItems } from '../domain/tasks/schedule';
import { createItemsSelector, createRecordsSelector } from './recordSelectors';

const selectTasksQuery = api.endpoints.listOwnTasks.select();

/** The driver's tasks with the work done on this phone, or undefined before the first download. */
export const selectOwnTasks = createSelector(
  [
    (state: RootState) => selectTasksQuery(state).data,
    createItemsSelector('taskProgress'),
    createRecordsSelector('taskCompletion'),
  ],
  (tasks, progressItems, completionRecords) => {
    const completionItems = completionRecords
      .filter(record => record.state !== 'rejected')
      .map(record => record.item);
    return tasks?.map(task => applyTaskItems(task, progressItems, completionItems));
  },
);
