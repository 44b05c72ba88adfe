import { api, type AssignedModule } from '../../api/generated/endpoints';
import { observeStore } from '../../store/observeStore';
import { runInBackground } from '../runInBackground';
import type { BackgroundService, UserServices } from '../types';
import { removeWithdrawnDocuments } from './documents';
import { loadFile } from './transfers';

const { listAssignedDocuments, listAssignedModules } = api.endpoints;
const selectDocuments = listAssignedDocuments.select();
const selectModules = listAssignedModules.select();

/** Ignores failures, because a card downloads its own image when it is shown. */
async function prefetchCardImages(
  services: UserServices,
  modules: AssignedModule[],
): Promise<void> {
  const cards = modules.filter(module => !module.progress.passedAt).flatMap(module => module.cards);
  await Promise.allSettled(
    cards.map(({ kind, fileId }) => kind === 'image' && fileId && loadFile(services, fileId)),
  );
}

/** Keeps a driver's documents and training loaded, so that both open with no signal. */
export const startLibraryCache: BackgroundService = services => {
  const { store } = services;
  const subscriptions = [
    store.dispatch(listAssignedDocuments.initiate(undefined, { forceRefetch: true })).unsubscribe,
    store.dispatch(listAssignedModules.initiate(undefined, { forceRefetch: true })).unsubscribe,
    observeStore(
      store,
      state => selectDocuments(state).data,
      documents =>
        documents &&
        runInBackground(
          'remove withdrawn documents',
          removeWithdrawnDocuments(services, documents),
        ),
    ),
    observeStore(
      store,
      state => selectModules(state).data,
      (modules = []) => prefetchCardImages(services, modules),
    ),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
};
