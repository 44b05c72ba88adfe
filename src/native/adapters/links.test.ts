import { Linking } from 'react-native';
import { links } from './links';

test('hands the URL to the system', async () => {
  await links.openUrl('geo:35.4,-99.4');

  expect(Linking.openURL).toHaveBeenCalledWith('geo:35.4,-99.4');
});

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(links.openUrl('geo:35.4,-99.4')).rejects.toThrow('No Activity found');
});
