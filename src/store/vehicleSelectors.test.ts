import { buildVehicle, createId } from '../../test/builders';
import { advanceTime, TestPhone } from '../../test/TestPhone';
import { api } from '../api/generated/endpoints';
import { selectVehicles } from './vehicleSelectors';

const RESOLUTION = { outcome: 'repaired', resolvedAt: '2026-06-01T12:00:00Z' };

/** Submits a report on a phone whose server always lists the vehicle as in service. */
async function reportDefects(...defects) {
  const phone = new TestPhone();
  const vehicle = buildVehicle();
  phone.server.handlers['GET /vehicles'] = () => [vehicle];
  await phone.signIn();
  const items = defects.map(defect => ({ code: 'brakes', passed: false, defect }));
  await phone.services.outbox.enqueue('dvir', { vehicleId: vehicle.id, items });
  await advanceTime();
  return phone;
}

async function receiveResolution(phone, defect) {
  phone.server.handlers['GET /fleet/condition'] = () => ({
    defects: [],
    odometerReadings: [],
    ownResolutions: { [defect.id]: RESOLUTION },
  });
  phone.runtime.store.dispatch(api.util.invalidateTags(['Defects']));
  await advanceTime();
}

function buildDefect(unsafe) {
  return { id: createId(), note: 'Air leak', unsafe, photoFileIds: [] };
}

function isOutOfService(phone) {
  return selectVehicles(phone.getState())[0].outOfService;
}

test('a synced unsafe defect blocks the vehicle while the vehicle list is stale', async () => {
  expect(isOutOfService(await reportDefects(buildDefect(true)))).toBe(true);
});

test('a defect that is not unsafe does not block the vehicle', async () => {
  expect(isOutOfService(await reportDefects(buildDefect(false)))).toBe(false);
});

test('the resolution ends the block', async () => {
  const defect = buildDefect(true);
  const phone = await reportDefects(defect);

  await receiveResolution(phone, defect);

  expect(isOutOfService(phone)).toBe(false);
});

test('one resolution does not end the block of two unsafe defects', async () => {
  const defect = buildDefect(true);
  const phone = await reportDefects(defect, buildDefect(true));

  await receiveResolution(phone, defect);

  expect(isOutOfService(phone)).toBe(true);
});
