import RNFS from 'react-native-fs';
import { fileSystem } from './fileSystem';

jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  exists: jest.fn(async () => false),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
  downloadFile: jest.fn(),
}));

const SOURCE = { uri: 'https://api.test/files/1', headers: { Authorization: 'Bearer token' } };

it('moves a file into a directory that it creates', async () => {
  await fileSystem.importFile({ uri: 'file:///caches/a%20b.jpg' }, 'users/1/photo.jpg');

  expect(RNFS.mkdir).toHaveBeenCalledWith('/documents/users/1');
  expect(RNFS.moveFile).toHaveBeenCalledWith('/caches/a b.jpg', '/documents/users/1/photo.jpg');
});

it('does not unlink a missing file', async () => {
  await fileSystem.remove('users/1');

  expect(RNFS.unlink).not.toHaveBeenCalled();
});

it('downloads with the headers and reports the content type', async () => {
  RNFS.downloadFile.mockImplementation(({ begin }) => {
    begin({ headers: { 'Content-Type': 'application/pdf' } });
    return { promise: Promise.resolve({ statusCode: 200 }) };
  });

  const { file } = await fileSystem.download(SOURCE);

  expect(RNFS.downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({ fromUrl: SOURCE.uri, headers: SOURCE.headers }),
  );
  expect(file).toEqual({
    uri: expect.stringContaining('file:///caches/'),
    mimeType: 'application/pdf',
  });
});

it('returns no file for an error response', async () => {
  RNFS.downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode: 404 }) });

  expect(await fileSystem.download(SOURCE)).toEqual({ status: 404 });
});
