import type { FileSystem, RemoteFile } from '../../src/native/types/media';
import type { Simulator } from '../Simulator';
import type { FakeEnvironment } from './device';

const KEY_PREFIX = 'disk/';
// The browser's storage holds about 5 MB, so a longer file lasts only until the next reload.
const MAXIMUM_PERSISTED_LENGTH = 300_000;

export function readAsDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export async function fetchRemoteFile(
  simulator: Simulator,
  { uri, headers }: RemoteFile,
): Promise<Response> {
  if (!simulator.state.isOnline && !uri.startsWith('data:')) {
    throw new Error('The simulated network is off');
  }
  return fetch(uri, { headers });
}

function getBase64(dataUri: string): string {
  return dataUri.slice(dataUri.indexOf(',') + 1);
}

/** A disk on which each file is a data URI. */
export function createFakeFileSystem({ simulator, storage }: FakeEnvironment): FileSystem {
  const largeFiles = new Map<string, string>();
  const findFile = async (path: string): Promise<string | null> =>
    largeFiles.get(KEY_PREFIX + path) ?? storage.getItem(KEY_PREFIX + path);
  const getUri = async (path: string): Promise<string> =>
    (await findFile(path)) ?? Promise.reject(new Error(`File ${path} does not exist`));
  const writeFile = async (path: string, dataUri: string): Promise<void> => {
    if (dataUri.length > MAXIMUM_PERSISTED_LENGTH) {
      largeFiles.set(KEY_PREFIX + path, dataUri);
    } else {
      await storage.setItem(KEY_PREFIX + path, dataUri);
    }
  };
  return {
    getUri,
    exists: async path => (await findFile(path)) !== null,
    readBase64: async path => getBase64(await getUri(path)),
    writeBase64: (path, content, mimeType) => writeFile(path, `data:${mimeType};base64,${content}`),
    importFile: ({ uri }, path) => writeFile(path, uri),
    async remove(path) {
      const keys = [...largeFiles.keys(), ...(await storage.getAllKeys())].filter(key =>
        `${key}/`.startsWith(`${KEY_PREFIX}${path}/`),
      );
      keys.forEach(key => largeFiles.delete(key));
      await Promise.all(keys.map(key => storage.removeItem(key)));
    },
    async download(source) {
      const response = await fetchRemoteFile(simulator, source);
      if (response.status !== 200) {
        return { status: response.status };
      }
      const blob = await response.blob();
      return { status: 200, file: { uri: await readAsDataUri(blob), mimeType: blob.type } };
    },
    async buildUploadForm({ uri, mimeType }) {
      const bytes = Uint8Array.from(atob(getBase64(uri)), character => character.charCodeAt(0));
      const form = new FormData();
      form.append('file', new Blob([bytes], { type: mimeType }));
      return form;
    },
  };
}
