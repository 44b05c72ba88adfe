import { createId, getTimestampMinutesAgo } from './builders';
import { TestPhone } from './TestPhone';

export const YARD = { sequence: 1, name: 'Tulsa yard', lat: 36.1, lon: -96, dwellMinutes: 30 };
export const DEPOT = { sequence: 2, name: 'Amarillo DC', lat: 35.2, lon: -101.8, dwellMinutes: 30 };

export function buildRoute(overrides = {}) {
  return {
    id: createId(),
    name: 'Load 4471',
    date: '2026-06-10',
    startsAt: getTimestampMinutesAgo(10),
    status: 'active',
    stops: [YARD, DEPOT],
    distanceKm: 640,
    ...overrides,
  };
}

export async function signInWithRoute(route = buildRoute()) {
  const phone = new TestPhone();
  phone.server.handlers['GET /me/routes'] = () => [route];
  await phone.signIn();
  return phone;
}
