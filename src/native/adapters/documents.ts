import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { viewDocument as openViewer } from '@react-native-documents/viewer';
import type { FileKind, MediaServices, PickedFile } from '../types/media';

const PICKER_TYPES: Record<FileKind, string> = {
  image: types.images,
  video: types.video,
  pdf: types.pdf,
};

async function pickLocalCopy(kinds: FileKind[]): Promise<PickedFile> {
  const [picked] = await pick({ type: kinds.map(kind => PICKER_TYPES[kind]) });
  const name = picked.name ?? 'file';
  // Android returns a content URI, which may refer to a file that is not on the phone yet.
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Failed to copy ${picked.uri}: ${copy.copyError}`);
  }
  return {
    uri: copy.localUri,
    name,
    mimeType: picked.type ?? 'application/octet-stream',
    sizeBytes: picked.size ?? 0,
  };
}

export const pickDocument: MediaServices['pickFile'] = async kinds => {
  try {
    return await pickLocalCopy(kinds);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return undefined;
    }
    throw error;
  }
};

export const viewDocument: MediaServices['viewDocument'] = async ({ uri, mimeType, title }) => {
  await openViewer({ uri, mimeType, headerTitle: title });
};
