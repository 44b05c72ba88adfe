import { createSelector } from '@reduxjs/toolkit';
import type { LocalFile } from '../domain/files';
import type { RootState } from '.';

/** Each file on the phone is described by the local value of this prefix and its ID. */
export const FILE_KEY_PREFIX = 'file/';

/** The user's files on this phone, oldest first. */
export const selectLocalFiles = createSelector([(state: RootState) => state.localValues], values =>
  Object.entries(values)
    .filter(([name]) => name.startsWith(FILE_KEY_PREFIX))
    .map(([, file]) => file as LocalFile)
    .sort((first, second) => first.storedAtMs - second.storedAtMs),
);

export const selectQueuedFiles = createSelector([selectLocalFiles], files =>
  files.filter(file => file.state === 'queued'),
);

export const selectRejectedFiles = createSelector([selectLocalFiles], files =>
  files.filter(file => file.state === 'rejected'),
);
