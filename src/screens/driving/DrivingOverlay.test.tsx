import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildStatusChange } from '../../../test/builders';
import { driveFor, MINUTE_MS, signInWithItems, turnOffFor } from '../../../test/driving';
import { advanceTime, TestPhone } from '../../../test/TestPhone';
import { selectDutyStatus, selectLogbook } from '../../store/logbookSelectors';
import { sosSheetChanged } from '../../store/realtimeSlice';

async function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime();
}

/** Renders after the drive, so that its minutes cost no renders. */
async function renderAfterDrive(speedKmh, durationMs) {
  const phone = await signInWithItems(buildStatusChange('D', 60));
  await driveFor(phone, speedKmh, durationMs);
  await phone.render();
  return phone;
}

async function signInAfterGap() {
  const phone = await signInWithItems(buildStatusChange('D', 60));
  await turnOffFor(phone, 120 * MINUTE_MS);
  return phone;
}

function listStatuses(phone) {
  return selectLogbook(phone.getState()).timeline.map(({ status }) => status);
}

describe('the Driving screen', () => {
  test('shows the clock that runs out first', async () => {
    await renderAfterDrive(90, 15_000);

    expect(screen.getByRole('timer', { name: /^Break in 6:59/ })).toBeTruthy();
  });

  test('leaves when the truck stops', async () => {
    const phone = await renderAfterDrive(90, 15_000);

    await driveFor(phone, 0, 15_000);

    expect(screen.queryByLabelText('Driving screen')).toBeNull();
  });

  test('waits for an open SOS sheet to close', async () => {
    const phone = await renderAfterDrive(0, 15_000);
    act(() => phone.runtime.store.dispatch(sosSheetChanged('choice')));

    await driveFor(phone, 90, 15_000);

    expect(screen.queryByLabelText('Driving screen')).toBeNull();
    await pressButton('Close');
    expect(screen.getByLabelText('Driving screen')).toBeOnTheScreen();
  });

  test('stays away after a passenger dismisses it, also past a traffic light', async () => {
    const phone = await renderAfterDrive(90, 15_000);

    await pressButton('I’m a passenger');
    await driveFor(phone, 0, 15_000);
    await driveFor(phone, 50, 15_000);

    expect(screen.queryByLabelText('Driving screen')).toBeNull();
  });
});

test('answering the stop question keeps Driving past its deadline', async () => {
  const phone = await renderAfterDrive(0, 5.5 * MINUTE_MS);

  await pressButton('Still driving');
  await advanceTime(MINUTE_MS);

  expect(selectDutyStatus(phone.getState())).toBe('D');
});

describe('after the phone was off while Driving', () => {
  test('the answer ends Driving at the stated time', async () => {
    const phone = await signInAfterGap();
    await phone.render();

    await pressButton('Save to my log');

    const { payload } = selectLogbook(phone.getState()).lastStatusChange;
    expect(payload).toMatchObject({ status: 'ON', start: '2026-06-10T15:00:01.000Z' });
  });

  test('the answer keeps the driving that followed the gap', async () => {
    const phone = await signInAfterGap();
    await driveFor(phone, 90, 2 * MINUTE_MS);
    await driveFor(phone, 0, 15_000);
    await phone.render();

    await pressButton('Save to my log');

    expect(listStatuses(phone)).toEqual(['D', 'ON', 'D']);
  });

  test('having driven the whole time leaves the log as it is', async () => {
    const phone = await signInAfterGap();
    await phone.render();

    await pressButton('I drove the whole time');

    expect(screen.queryByText('When did you stop driving?')).toBeNull();
    expect(listStatuses(phone)).toEqual(['D']);
  });
});

describe('a permission', () => {
  async function renderWithPermission(name, status, items = []) {
    const phone = new TestPhone();
    phone.simulator.setPermission(name, status);
    await phone.signIn({ items });
    await phone.render();
    return phone;
  }

  test('is explained before the system prompt', async () => {
    const phone = await renderWithPermission('location', 'requestable');
    expect(phone.simulator.state.permissions.location).toBe('requestable');

    await pressButton('Continue');

    expect(phone.simulator.state.permissions.location).toBe('granted');
  });

  test('is explained unasked only once', async () => {
    const phone = await renderWithPermission('location', 'requestable');
    await pressButton('Not now');

    await phone.launch();
    await phone.render();

    expect(screen.queryByText('Let Dutyline use your location')).toBeNull();
  });

  test('to ignore battery limits is requested on the first shift', async () => {
    const phone = await renderWithPermission('batteryExemption', 'blocked', [
      buildStatusChange('ON', 1),
    ]);

    await pressButton('Open settings');

    expect(phone.simulator.state.actions.at(-1).detail).toBe('Phone settings: batteryExemption');
  });

  test('that is denied has a banner until the driver dismisses it', async () => {
    await renderWithPermission('notifications', 'blocked');
    expect(screen.getByText('Notifications are off')).toBeTruthy();

    await pressButton('Dismiss');

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});
