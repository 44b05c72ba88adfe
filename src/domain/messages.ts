import type { DutyStatus, Message, User } from '../api/generated/endpoints';
import type { Page } from '../api/pagination';
import type { ItemOfKind, LocalRecord } from './records';

export type Delivery = 'queued' | 'rejected' | 'sent' | 'read';
export type ThreadMessage = Message & { delivery: Delivery };

type MessageRecord = LocalRecord<ItemOfKind<'message'>>;

/** Reports whether a driver in `status` must not be disturbed. */
export function isSilentStatus(status: DutyStatus): status is 'D' | 'SB' {
  return status === 'D' || status === 'SB';
}

function convertRecord({ item, state }: MessageRecord, sender: User): ThreadMessage {
  const { driverId, text = '', photoId } = item.payload;
  return {
    id: item.id,
    driverId,
    text,
    photoId,
    senderId: sender.id,
    senderName: sender.displayName,
    isFromDriver: driverId === sender.id,
    occurredAt: item.occurredAt,
    createdAt: item.occurredAt,
    delivery: state === 'synced' ? 'sent' : state,
  };
}

/**
 * Merges the loaded pages with the messages that `sender` wrote on this phone, newest first.
 * `records` are oldest first. Unsent messages stay at the end of the conversation.
 */
export function buildThread(
  pages: Page<Message>[],
  records: MessageRecord[],
  sender: User,
): ThreadMessage[] {
  const loaded = pages.flatMap(page => page.items);
  const loadedIds = new Set(loaded.map(({ id }) => id));
  // One sender's messages arrive in order, so an accepted one before their latest loaded one is on an older page.
  const boundary =
    loaded.find(({ senderId }) => senderId === sender.id) ??
    (pages.at(-1)?.nextCursor ? loaded.at(-1) : undefined);
  const boundaryMs = boundary ? Date.parse(boundary.occurredAt) : -Infinity;
  const unlisted = records.filter(
    ({ item, state }) =>
      !loadedIds.has(item.id) && (state !== 'synced' || Date.parse(item.occurredAt) >= boundaryMs),
  );
  return [
    ...unlisted.map(record => convertRecord(record, sender)).reverse(),
    ...loaded.map((message): ThreadMessage => ({
      ...message,
      delivery: message.readAt ? 'read' : 'sent',
    })),
  ];
}
