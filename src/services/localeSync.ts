import type { ProfileRequest, User } from '../api/generated/endpoints';
import { observeStore } from '../store/observeStore';
import type { BackgroundService } from './types';

/** Tells the server the chosen language, which it uses for email. */
export const startLocaleSync: BackgroundService = ({ store, http, session }) =>
  observeStore(
    store,
    state => state.device.isOnline && state.preferences.locale,
    locale => {
      const user = store.getState().session.account?.user;
      if (locale && user && locale !== user.locale) {
        const profile: ProfileRequest = {
          displayName: user.displayName,
          licenceNo: user.licenceNo,
          locale,
        };
        // After a failure the languages still differ, so the next launch or reconnection tries again.
        http
          .put<User>('/me', profile)
          .then(() => session.refresh())
          .catch(() => undefined);
      }
    },
  );
