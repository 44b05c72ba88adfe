import { buildItem, buildSession, createId, getTimestampMinutesAgo } from '../../test/builders';
import { buildThread } from './messages';

const { user } = buildSession();

function buildRecord(text, state, minutesAgo) {
  return {
    item: buildItem(
      'message',
      { driverId: user.id, text },
      { occurredAt: getTimestampMinutesAgo(minutesAgo) },
    ),
    state,
  };
}

function buildMessage(text, minutesAgo, overrides = {}) {
  return {
    id: createId(),
    text,
    senderId: createId(),
    occurredAt: getTimestampMinutesAgo(minutesAgo),
    ...overrides,
  };
}

function listTexts(page, records) {
  return buildThread([page], records, user).map(({ text }) => text);
}

test('a message that is on the phone and on the server appears once, with its read state', () => {
  const record = buildRecord('Hello', 'synced', 5);
  const message = buildMessage('Hello', 5, {
    id: record.item.id,
    readAt: getTimestampMinutesAgo(1),
  });

  expect(buildThread([{ items: [message] }], [record], user)).toMatchObject([{ delivery: 'read' }]);
});

test('an unsent message stays at the end, after a newer received one', () => {
  expect(
    listTexts({ items: [buildMessage('Received', 1)] }, [buildRecord('Unsent', 'queued', 5)]),
  ).toEqual(['Unsent', 'Received']);
});

test('an accepted message stays visible until the pages reload', () => {
  const page = { items: [buildMessage('Received', 9)], nextCursor: 'next' };

  expect(listTexts(page, [buildRecord('Accepted', 'synced', 0)])).toEqual(['Accepted', 'Received']);
});

test('an accepted message on a page that is not loaded is left out', () => {
  const page = { items: [buildMessage('Received', 9)], nextCursor: 'next' };

  expect(listTexts(page, [buildRecord('Old', 'synced', 60)])).toEqual(['Received']);
});
