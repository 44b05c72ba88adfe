import { launchImageLibrary, type MediaType } from 'react-native-image-picker';
import type { MediaServices } from '../types/media';

export const pickFromPhotoLibrary: MediaServices['pickFile'] = async kinds => {
  const videoMediaType: MediaType = kinds.includes('image') ? 'mixed' : 'video';
  const { assets, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: kinds.includes('video') ? videoMediaType : 'photo',
    // The original of a video is HEVC, which some Android phones cannot play.
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) {
    throw new Error(`The photo library failed with ${errorCode}: ${errorMessage}`);
  }
  const asset = assets?.[0];
  if (!asset?.uri) {
    return undefined;
  }
  return {
    uri: asset.uri,
    name: asset.fileName ?? 'file',
    mimeType: asset.type ?? 'application/octet-stream',
    sizeBytes: asset.fileSize ?? 0,
  };
};
