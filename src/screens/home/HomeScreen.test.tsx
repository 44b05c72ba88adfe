import { fireEvent, screen } from '@testing-library/react-native';
import { buildItem, buildStatusChange, buildVehicle } from '../../../test/builders';
import { advanceTime, TestPhone } from '../../../test/TestPhone';
import { selectDutyStatus } from '../../store/logbookSelectors';

test('the clocks run while Driving', async () => {
  const phone = new TestPhone();
  await phone.signIn({ items: [buildStatusChange('D', 60)] });
  await phone.render();

  await advanceTime(90_000);

  expect(screen.getByLabelText('Drive: 9:58 left')).toBeOnTheScreen();
});

test('Driving is refused in a vehicle that is out of service', async () => {
  const phone = new TestPhone();
  const vehicle = buildVehicle({ outOfService: true });
  phone.server.handlers['GET /vehicles'] = () => [vehicle];
  await phone.signIn({ items: [buildItem('vehicleSelection', { vehicleId: vehicle.id })] });
  await phone.render();

  fireEvent.press(screen.getByLabelText(/^Change status/));
  fireEvent.press(await screen.findByRole('radio', { name: 'Driving' }));
  await advanceTime();

  expect(screen.getByText(/Unit 214 is out of service/)).toBeOnTheScreen();
  expect(selectDutyStatus(phone.getState())).toBe('OFF');
});

test('a new phone shows no clocks until the logs are restored', async () => {
  const phone = new TestPhone();
  phone.server.refuse('POST /sync', 503, 'internal_error');
  await phone.signIn();

  await phone.render();

  expect(screen.getByText('Getting your logs')).toBeOnTheScreen();
});

test('the vehicle list is available offline after a restart', async () => {
  const phone = new TestPhone();
  phone.server.handlers['GET /vehicles'] = () => [buildVehicle()];
  await phone.signIn();
  await phone.setOnline(false);
  await phone.launch();
  await phone.render();

  fireEvent.press(screen.getByLabelText('Vehicle, No vehicle'));

  expect(await screen.findByRole('radio', { name: 'Unit 214' })).toBeOnTheScreen();
});
