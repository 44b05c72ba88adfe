import ImageResizer from '@bam.tech/react-native-image-resizer';
import type { MediaServices } from '../types/media';

const JPEG_QUALITY = 80;
const ROTATION_DEGREES = 0;
const KEEPS_METADATA = false;

export const resizeImage: MediaServices['resizeImage'] = async (source, maximumSidePixels) => {
  const { uri } = await ImageResizer.createResizedImage(
    source.uri,
    maximumSidePixels,
    maximumSidePixels,
    'JPEG',
    JPEG_QUALITY,
    ROTATION_DEGREES,
    undefined,
    KEEPS_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  return { uri, mimeType: 'image/jpeg' };
};
