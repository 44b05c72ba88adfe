import { screen } from '@testing-library/react-native';
import { buildStatusChange } from '../../../test/builders';
import { driveFor, signInWithItems } from '../../../test/driving';
import { advanceTime } from '../../../test/TestPhone';
import { Screen } from '../../components/Screen';
import { Tile } from '../../components/Tile';

jest.mock('../../components/Screen', () => ({
  Screen: jest.fn(jest.requireActual('../../components/Screen').Screen),
}));
jest.mock('../../components/Tile', () => ({
  Tile: jest.fn(jest.requireActual('../../components/Tile').Tile),
}));

test('clock ticks and GPS fixes render the clocks, but neither the screen nor its tiles', async () => {
  const phone = await signInWithItems(buildStatusChange('ON', 60));
  await phone.render();
  await advanceTime(5000);
  jest.clearAllMocks();

  await driveFor(phone, 5, 62_000);

  expect(screen.getByLabelText('Window: 12:58 left')).toBeOnTheScreen();
  expect(Screen).not.toHaveBeenCalled();
  expect(Tile.mock.calls.map(([{ label }]) => label)).toEqual([]);
});
