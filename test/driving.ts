import { act } from '@testing-library/react-native';
import { applyFix } from '../src/domain/drivingDetection/motion';
import { advanceTime, TestPhone } from './TestPhone';

export const MINUTE_MS = 60_000;

export async function signInWithItems(...items) {
  const phone = new TestPhone();
  await phone.signIn({ items });
  return phone;
}

/** Holds the simulated truck at one speed. */
export async function driveFor(phone, speedKmh, durationMs) {
  act(() => phone.simulator.setGps({ speedKmh }));
  await advanceTime(durationMs);
}

/** Stops the app for `durationMs`, as an empty battery does, and starts it again. */
export async function turnOffFor(phone, durationMs) {
  phone.runtime.stop();
  jest.setSystemTime(Date.now() + durationMs);
  await phone.launch();
}

export function listServerPayloads(phone, kind) {
  return phone.server
    .listItems(phone.services.userId)
    .filter(item => item.kind === kind)
    .map(item => item.payload);
}

/** Returns a fix `northKm` north of a fixed origin. */
export function buildFix(time, speedKmh, northKm = 0, accuracyMeters = 5) {
  return { time, speedKmh, accuracyMeters, position: { lat: 35 + northKm / 111.195, lon: -99 } };
}

/** Returns the motion after legs of `[speedKmh, durationSeconds]`, with a fix each second from time 0. */
export function buildMotion(...legs) {
  let [time, northKm] = [0, 0];
  let motion = applyFix(undefined, buildFix(time, legs[0][0]));
  for (const [speedKmh, durationSeconds] of legs) {
    for (let second = 0; second < durationSeconds; second += 1) {
      time += 1;
      northKm += speedKmh / 3600;
      motion = applyFix(motion, buildFix(time, speedKmh, northKm));
    }
  }
  return motion;
}
