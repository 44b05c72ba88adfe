let idCount = 0;

export function createId() {
  idCount += 1;
  return `00000000-0000-7000-8000-${String(idCount).padStart(12, '0')}`;
}

export const FLEET = {
  id: createId(),
  name: 'Red Mesa Freight',
  timezone: 'America/Chicago',
  cycleRule: 'US70_8',
  officeAddress: '1 Depot Road, Tulsa, OK',
  usdotNumber: '',
};

export function getNow() {
  return Math.floor(Date.now() / 1000);
}

export function getTimestampMinutesAgo(minutes) {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}

export function buildSession(userOverrides = {}) {
  const user = {
    id: createId(),
    role: 'driver',
    displayName: 'Maya Reyes',
    email: 'maya@example.com',
    licenceNo: '',
    locale: 'en',
    active: true,
    createdAt: '2026-01-01T00:00:00Z',
    ...userOverrides,
  };
  return { token: `token-${user.id}`, user, fleet: FLEET, serverTime: new Date().toISOString() };
}

export function buildItem(kind, payload, overrides = {}) {
  const occurredAt = new Date().toISOString();
  return {
    id: createId(),
    kind,
    userId: createId(),
    deviceId: 'other-phone',
    occurredAt,
    payload,
    ...overrides,
  };
}

export function buildStatusChange(status, minutesAgo, details = {}) {
  const start = getTimestampMinutesAgo(minutesAgo);
  return buildItem(
    'dutyEvent',
    { status, start, origin: 'driver', ...details },
    { occurredAt: start },
  );
}

export function buildVehicle(overrides = {}) {
  return {
    id: createId(),
    unitNo: '214',
    plate: 'OK 4TR-881',
    outOfService: false,
    retired: false,
    ...overrides,
  };
}
