import { runInBackground } from './runInBackground';

export type SerialQueue = (work: () => Promise<unknown>) => void;

/** Returns a function that runs background work one piece at a time. A failure is logged and blocks nothing. */
export function createSerialQueue(description: string): SerialQueue {
  let previousWork: Promise<unknown> = Promise.resolve();
  return work => {
    const currentWork = previousWork.then(work);
    runInBackground(description, currentWork);
    previousWork = currentWork.catch(() => undefined);
  };
}
