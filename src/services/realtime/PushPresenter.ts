import type { PushData, PushMessage } from '../../api/generated/endpoints';
import { isSilentStatus } from '../../domain/messages';
import type { LocalNotification } from '../../native/types/notifications';
import { selectDutyStatus } from '../../store/logbookSelectors';
import { selectIsOfficerLocked } from '../../store/officerLockSelectors';
import type { LocalValueKey } from '../LocalValues';
import type { UserServices } from '../types';

/** The server's time of the latest push that this phone has handled. */
const LAST_PUSH_TIME: LocalValueKey<string> = { name: 'lastPushTime' };

/** Turns pushes into local notifications, each at most once. */
export class PushPresenter {
  private readonly handledById = new Map<string, PushData>();
  private isStopped = false;

  constructor(private readonly services: UserServices) {}

  async showPush({ title, body, data }: PushMessage): Promise<void> {
    const { store, native, localValues } = this.services;
    const { notificationId, screen, params, createdAt } = data;
    const isDuplicate = this.handledById.get(notificationId)?.createdAt === createdAt;
    // A push that arrives under the officer lock is fetched again when the lock ends.
    if (this.isStopped || isDuplicate || selectIsOfficerLocked(store.getState())) {
      return;
    }
    this.handledById.set(notificationId, data);
    if (!this.isForVisibleConversation(data)) {
      await native.notifications.display({
        id: notificationId,
        channel: this.getChannel(data),
        title,
        body,
        data: { notificationId, screen, params: JSON.stringify(params) },
      });
    }
    const lastPushTime = localValues.get(LAST_PUSH_TIME);
    if (!this.isStopped && (!lastPushTime || Date.parse(createdAt) > Date.parse(lastPushTime))) {
      await localValues.set(LAST_PUSH_TIME, createdAt);
    }
  }

  /** Shows what was sent while there was no socket. A new phone starts from the present. */
  async showMissedPushes(): Promise<void> {
    const { http, localValues, clock } = this.services;
    const since = localValues.get(LAST_PUSH_TIME);
    if (!since) {
      await localValues.set(LAST_PUSH_TIME, new Date(clock.getNowMs()).toISOString());
      return;
    }
    const response = await http.get<PushMessage[]>('/missed-pushes', { params: { since } });
    for (const push of response.data) {
      await this.showPush(push);
    }
  }

  cancelVisibleConversation(): Promise<void> {
    const pushes = [...this.handledById.values()].filter(data =>
      this.isForVisibleConversation(data),
    );
    return this.services.native.notifications.cancel(pushes.map(data => data.notificationId));
  }

  cancelAll(): Promise<void> {
    return this.services.native.notifications.cancel([...this.handledById.keys()]);
  }

  stop(): Promise<void> {
    this.isStopped = true;
    return this.cancelAll();
  }

  private isForVisibleConversation({ category, params }: PushData): boolean {
    const { store, userId } = this.services;
    return (
      category === 'message' &&
      store.getState().realtime.visibleConversationId === (params.driverId ?? userId)
    );
  }

  /** Android fixes a channel's sound when it is created, so silent pushes have their own channel. */
  private getChannel({ category }: PushData): LocalNotification['channel'] {
    const { store, i18n } = this.services;
    const state = store.getState();
    const isDriver = state.session.account?.user.role === 'driver';
    if (category !== 'sos' && isDriver && isSilentStatus(selectDutyStatus(state))) {
      return { id: 'push-silent', name: i18n.t('notifications.silentChannel'), isSilent: true };
    }
    return { id: `push-${category}`, name: i18n.t(`notifications.categories.${category}`) };
  }
}
