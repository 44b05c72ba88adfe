import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, TestPhone } from '../../../test/TestPhone';

async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

async function openMessages() {
  const phone = new TestPhone();
  const { user } = await phone.signIn();
  await phone.render();
  await pressControl('Messages', 'tab');
  const listSentTexts = () => phone.server.listItems(user.id).map(item => item.payload.text);
  return { phone, listSentTexts };
}

test('a double tap on a quick reply sends it once', async () => {
  const { listSentTexts } = await openMessages();

  await pressControl('On my way');
  await pressControl('On my way');

  expect(listSentTexts()).toEqual(['On my way']);
});

test('sending the location waits for a slow first fix', async () => {
  const { phone, listSentTexts } = await openMessages();
  const { location } = phone.runtime.native;
  const { getReading } = location;
  location.getReading = options =>
    new Promise(resolve => setTimeout(() => resolve(getReading(options)), 5000));
  await pressControl('Attach');

  await pressControl(/^Send my location/);
  await advanceTime(5000);

  expect(listSentTexts()).toEqual([expect.stringContaining('35.41200, -99.47500')]);
});
