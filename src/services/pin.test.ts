import { hasPin, setPin, verifyPin } from './pin';

// PBKDF2 yields to the event loop through setTimeout.
beforeEach(() => jest.useRealTimers());

async function createServicesWithPin() {
  const secrets = new Map();
  const keychain = {
    getSecret: async name => secrets.get(name),
    setSecret: async (name, value) => secrets.set(name, value),
  };
  const services = { userId: 'maya', native: { keychain }, clock: { getNow: jest.fn(() => 1000) } };
  await setPin(services, '4821');
  return services;
}

async function enterWrongPins(services, count) {
  for (let index = 0; index < count; index += 1) {
    await verifyPin(services, '0000');
  }
}

test.each([
  ['4821', true],
  ['4822', false],
])('PIN %s has isCorrect %s', async (pin, isCorrect) => {
  expect(await verifyPin(await createServicesWithPin(), pin)).toEqual({ isCorrect });
});

test('a PIN belongs to one user', async () => {
  expect(await hasPin({ ...(await createServicesWithPin()), userId: 'luis' })).toBe(false);
});

test('after five wrong PINs even the correct one is refused for 30 seconds', async () => {
  const services = await createServicesWithPin();

  await enterWrongPins(services, 5);

  expect(await verifyPin(services, '4821')).toEqual({ isCorrect: false, retryAt: 1030 });
});

test('the delay doubles with the next wrong PIN', async () => {
  const services = await createServicesWithPin();
  await enterWrongPins(services, 5);
  services.clock.getNow.mockReturnValue(1030);

  expect((await verifyPin(services, '0000')).retryAt).toBe(1090);
});

test('a correct PIN resets the failure count', async () => {
  const services = await createServicesWithPin();
  await enterWrongPins(services, 4);

  await verifyPin(services, '4821');

  expect((await verifyPin(services, '0000')).retryAt).toBeUndefined();
});
