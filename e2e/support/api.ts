import { randomUUID } from 'node:crypto';
import { API_URL } from './environment';

export const PASSWORD = 'correct horse';

export async function callApi(session, method, path, body?) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(session && { Authorization: `Bearer ${session.token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? undefined : response.json();
}

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates a fleet and returns its manager's session. */
export function createManager(overrides = {}) {
  return callApi(undefined, 'POST', '/fleets', {
    fleetName: 'Prairie Haulers',
    timezone: 'America/Chicago',
    cycleRule: 'US70_8',
    officeAddress: '1 Depot Road, Tulsa, OK',
    displayName: 'Dana Cole',
    email: createEmail(),
    password: PASSWORD,
    locale: 'en',
    ...overrides,
  });
}

export async function createDriver(manager, displayName = 'Maya Reyes') {
  const { inviteCode } = await callApi(manager, 'GET', '/fleet/invite-code');
  const request = {
    inviteCode,
    displayName,
    email: createEmail(),
    password: PASSWORD,
    locale: 'en',
  };
  return callApi(undefined, 'POST', '/fleets/join', request);
}

export function createVehicle(manager, unitNo = '214') {
  return callApi(manager, 'POST', '/vehicles', { unitNo, plate: 'OK 4TR-881', retired: false });
}

/** Signs in to the demo fleet by first name. Its data is shared, so only read it. */
export async function signInToDemo(firstName) {
  const logins = await callApi(undefined, 'GET', '/dev/logins');
  const { email, password } = logins.find(login => login.name.startsWith(firstName));
  return callApi(undefined, 'POST', '/auth/login', { email, password });
}

export function getTimestampMinutesAgo(minutes) {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}

export function buildItem(session, kind, payload, occurredAt = new Date().toISOString()) {
  return {
    id: randomUUID(),
    kind,
    userId: session.user.id,
    deviceId: 'other-phone',
    occurredAt,
    payload,
  };
}

export function buildStatusChange(session, status, minutesAgo, details = {}) {
  const start = getTimestampMinutesAgo(minutesAgo);
  return buildItem(session, 'dutyEvent', { status, start, origin: 'driver', ...details }, start);
}

/** Uploads items, fails if one is rejected, and returns the user's records on the server. */
export async function syncItems(session, items = []) {
  const { results, records } = await callApi(session, 'POST', '/sync', { cursor: 0, items });
  const rejected = results.find(result => result.error);
  if (rejected) {
    throw new Error(`Item ${rejected.id} was rejected: ${rejected.error.message}`);
  }
  return records;
}

export async function listServerItems(session, kind) {
  return (await syncItems(session)).filter(record => record.kind === kind);
}

export async function findEmailBody(recipient) {
  const emails = await callApi(undefined, 'GET', '/dev/mail');
  return emails.findLast(email => email.recipient === recipient)?.body ?? '';
}
