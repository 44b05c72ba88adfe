import type { FileKind, MediaServices } from '../../src/native/types/media';
import { createCamera } from './Camera';
import type { FakeEnvironment } from './device';
import { createFakeFileSystem, readAsDataUri } from './fileSystem';
import { SignaturePad } from './SignaturePad';
import { createFakeVideoPlayer } from './VideoPlayer';

const ACCEPTED_TYPES: Record<FileKind, string> = {
  image: 'image/*',
  video: 'video/*',
  pdf: 'application/pdf',
};

const pickFile: MediaServices['pickFile'] = async kinds => {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = kinds.map(kind => ACCEPTED_TYPES[kind]).join(',');
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  return (
    file && {
      uri: await readAsDataUri(file),
      mimeType: file.type,
      name: file.name,
      sizeBytes: file.size,
    }
  );
};

const resizeImage: MediaServices['resizeImage'] = async ({ uri }, maximumSidePixels) => {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, maximumSidePixels / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = image.width * scale;
  canvas.height = image.height * scale;
  canvas.getContext('2d')!.drawImage(image, 0, 0, canvas.width, canvas.height);
  return { uri: canvas.toDataURL('image/jpeg', 0.7), mimeType: 'image/jpeg' };
};

export function createFakeMediaServices(environment: FakeEnvironment): MediaServices {
  const { simulator } = environment;
  return {
    fileSystem: createFakeFileSystem(environment),
    pickFile,
    resizeImage,
    async viewDocument({ uri, title }) {
      const objectUrl = URL.createObjectURL(await (await fetch(uri)).blob());
      simulator.recordAction({ type: 'link', detail: `Viewer: ${title}`, uri: objectUrl });
    },
    Camera: createCamera(simulator),
    SignaturePad,
    VideoPlayer: createFakeVideoPlayer(simulator),
  };
}
