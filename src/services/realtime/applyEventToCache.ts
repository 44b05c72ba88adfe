import { communicationApi } from '../../api/communication';
import {
  addTagTypes,
  api,
  type Message,
  type RealtimeEvent,
  type SosFlag,
} from '../../api/generated/endpoints';
import { flattenPages } from '../../api/pagination';
import type { AppStore } from '../../store';

function listChangedTags(event: RealtimeEvent): readonly string[] {
  switch (event.type) {
    case 'ready':
      return addTagTypes;
    case 'data:changed':
      return event.payload.tags;
    case 'message:new':
    case 'message:read':
      return ['Messages'];
    case 'sos:flag':
    case 'sos:ack':
      return ['Sos', 'Overview'];
    case 'defect:new':
      return ['Defects', 'Overview'];
    default:
      return [];
  }
}

function addMessage(store: AppStore, message: Message): void {
  store.dispatch(
    communicationApi.util.updateQueryData('listMessagePages', message.driverId, data => {
      if (!flattenPages(data).some(({ id }) => id === message.id)) {
        data.pages[0].items.unshift(message);
      }
    }),
  );
}

function updateOpenFlags(store: AppStore, flag: SosFlag): void {
  store.dispatch(
    api.util.updateQueryData('listOpenSosFlags', undefined, openFlags => {
      const otherFlags = openFlags.filter(({ id }) => id !== flag.id);
      return flag.status === 'sent' ? [...otherFlags, flag] : otherFlags;
    }),
  );
}

/** Reloads the data that an event changed. A message or an SOS also shows at once, ahead of the reload. */
export function applyEventToCache(store: AppStore, event: RealtimeEvent): void {
  if (event.type === 'message:new') {
    addMessage(store, event.payload);
  } else if (event.type === 'sos:flag' || event.type === 'sos:ack') {
    updateOpenFlags(store, event.payload);
  }
  const changedTags = listChangedTags(event);
  // A newer server can name a tag that this version of the app does not have.
  const knownTags = addTagTypes.filter(tag => changedTags.includes(tag));
  if (knownTags.length > 0) {
    store.dispatch(api.util.invalidateTags(knownTags));
  }
}
