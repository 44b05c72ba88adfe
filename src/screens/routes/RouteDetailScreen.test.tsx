import { fireEvent, screen } from '@testing-library/react-native';
import { signInWithRoute } from '../../../test/routes';
import { advanceTime } from '../../../test/TestPhone';

async function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime();
}

async function openRoute(phone) {
  await phone.render();
  await pressButton(/^Next stop: Tulsa yard/);
}

test('the stops show without a map when the build has no token', async () => {
  const phone = await signInWithRoute();
  delete phone.runtime.native.StopsMap;

  await openRoute(phone);

  expect(screen.getByText('Amarillo DC')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Map of the stops')).toBeNull();
});

test('the coordinates are shown when no maps app opens', async () => {
  const phone = await signInWithRoute();
  phone.runtime.native.links.openUrl = () =>
    Promise.reject(new Error('No activity handles the URL'));
  await openRoute(phone);

  await pressButton('Navigate');
  await pressButton('Open maps');

  expect(screen.getByText('No maps app opened. The stop is at 36.1, -96.')).toBeOnTheScreen();
});

test('a double tap on Mark arrived marks one stop', async () => {
  await openRoute(await signInWithRoute());

  await pressButton('Mark arrived');
  await pressButton('Mark arrived');

  expect(screen.getByText(/^1 of 2 stops/)).toBeOnTheScreen();
});
