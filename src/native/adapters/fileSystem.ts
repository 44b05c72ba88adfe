import RNFS from 'react-native-fs';
import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '../types/media';

const FILE_SCHEME = 'file://';
const DOWNLOAD_TIMEOUT_MS = 30_000;

function resolvePath(path: string): string {
  return `${RNFS.DocumentDirectoryPath}/${path}`;
}

async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await RNFS.exists(absolutePath)) {
    await RNFS.unlink(absolutePath);
  }
}

/** Creates the parent directory and removes an earlier file, which iOS refuses to replace. */
async function prepareDestination(path: string): Promise<string> {
  const absolutePath = resolvePath(path);
  await RNFS.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  await removeIfPresent(absolutePath);
  return absolutePath;
}

export const fileSystem: FileSystem = {
  getUri: async path => FILE_SCHEME + encodeURI(resolvePath(path)),
  exists: path => RNFS.exists(resolvePath(path)),
  readBase64: path => RNFS.readFile(resolvePath(path), 'base64'),
  writeBase64: async (path, content) =>
    RNFS.writeFile(await prepareDestination(path), content, 'base64'),
  importFile: async ({ uri }, path) =>
    RNFS.moveFile(decodeURIComponent(uri.replace(FILE_SCHEME, '')), await prepareDestination(path)),
  remove: path => removeIfPresent(resolvePath(path)),
  async download({ uri, headers }) {
    const toFile = `${RNFS.CachesDirectoryPath}/${createUuid()}`;
    let mimeType = 'application/octet-stream';
    const { statusCode } = await RNFS.downloadFile({
      fromUrl: uri,
      toFile,
      headers,
      cacheable: false,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      begin(response) {
        mimeType = response.headers['Content-Type'] ?? response.headers['content-type'] ?? mimeType;
      },
    }).promise;
    const file = { uri: FILE_SCHEME + encodeURI(toFile), mimeType };
    return { status: statusCode, file: statusCode === 200 ? file : undefined };
  },
  async buildUploadForm({ uri, mimeType }) {
    const form = new FormData();
    // React Native streams a part of this shape from the disk; the DOM types do not describe it.
    form.append('file', { uri, type: mimeType, name: 'upload' } as unknown as Blob);
    return form;
  },
};
