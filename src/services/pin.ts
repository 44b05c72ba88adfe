import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, randomBytes } from '@noble/hashes/utils.js';
import type { UnixSeconds } from '../domain/time';
import type { UserServices } from './types';
import { FORMAT_VERSION } from './UserStorage';

export const PIN_LENGTH = 4;

// Hermes has no JIT, and the PIN is typed at the roadside. The keychain and the delay are what protect a short PIN.
const ITERATION_COUNT = 2000;
const SALT_BYTES = 16;
const FAILURES_BEFORE_DELAY = 5;
const FIRST_DELAY_SECONDS = 30;
const MAXIMUM_DELAY_SECONDS = 15 * 60;

type StoredPin = {
  formatVersion: number;
  salt: string;
  iterationCount: number;
  hash: string;
  failureCount: number;
  retryAt?: UnixSeconds;
};

export type PinCheck = { isCorrect: boolean; retryAt?: UnixSeconds };

type PinServices = Pick<UserServices, 'native' | 'clock' | 'userId'>;

function getSecretName(userId: string): string {
  return `pin/${userId}`;
}

async function readPin({ native, userId }: PinServices): Promise<StoredPin | undefined> {
  const text = await native.keychain.getSecret(getSecretName(userId));
  return text === undefined ? undefined : JSON.parse(text);
}

function writePin({ native, userId }: PinServices, stored: StoredPin): Promise<void> {
  return native.keychain.setSecret(getSecretName(userId), JSON.stringify(stored));
}

async function hashPin(pin: string, salt: string, iterationCount: number): Promise<string> {
  return bytesToHex(await pbkdf2Async(sha256, pin, hexToBytes(salt), { c: iterationCount }));
}

export async function hasPin(services: PinServices): Promise<boolean> {
  return (await readPin(services)) !== undefined;
}

export async function setPin(services: PinServices, pin: string): Promise<void> {
  const salt = bytesToHex(randomBytes(SALT_BYTES));
  const hash = await hashPin(pin, salt, ITERATION_COUNT);
  await writePin(services, {
    formatVersion: FORMAT_VERSION,
    salt,
    iterationCount: ITERATION_COUNT,
    hash,
    failureCount: 0,
  });
}

export function removePin({ native, userId }: PinServices): Promise<void> {
  return native.keychain.removeSecret(getSecretName(userId));
}

function getRetryTime(failureCount: number, now: UnixSeconds): UnixSeconds | undefined {
  const doublingCount = failureCount - FAILURES_BEFORE_DELAY;
  return doublingCount < 0
    ? undefined
    : now + Math.min(FIRST_DELAY_SECONDS * 2 ** doublingCount, MAXIMUM_DELAY_SECONDS);
}

/** Checks `pin` offline. Until `retryAt`, which survives a restart, even the correct PIN is refused. */
export async function verifyPin(services: PinServices, pin: string): Promise<PinCheck> {
  const stored = await readPin(services);
  const now = services.clock.getNow();
  if (!stored || (stored.retryAt ?? 0) > now) {
    return { isCorrect: false, retryAt: stored?.retryAt };
  }
  const isCorrect = (await hashPin(pin, stored.salt, stored.iterationCount)) === stored.hash;
  const failureCount = isCorrect ? 0 : stored.failureCount + 1;
  const retryAt = getRetryTime(failureCount, now);
  await writePin(services, { ...stored, failureCount, retryAt });
  return { isCorrect, retryAt };
}
