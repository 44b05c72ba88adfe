import Share from 'react-native-share';
import { sharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares text', async () => {
  await sharing.shareText('Join with code K7M2QX');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'Join with code K7M2QX',
    failOnCancel: false,
  });
});

test('shares a file with its type and name', async () => {
  await sharing.shareFile({
    uri: 'file:///cache/log.pdf',
    mimeType: 'application/pdf',
    name: 'log.pdf',
  });

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/log.pdf',
    type: 'application/pdf',
    filename: 'log.pdf',
    failOnCancel: false,
  });
});
