import { Platform } from 'react-native';
import type { MediaServices } from '../types/media';
import { Camera } from './Camera';
import { pickDocument, viewDocument } from './documents';
import { fileSystem } from './fileSystem';
import { resizeImage } from './imageResizer';
import { pickFromPhotoLibrary } from './photoLibrary';
import { SignaturePad } from './SignaturePad';
import { VideoPlayer } from './VideoPlayer';

// The document picker reaches the phone's photos on Android, and not on iOS.
const pickFile: MediaServices['pickFile'] = kinds =>
  Platform.OS === 'ios' && !kinds.includes('pdf')
    ? pickFromPhotoLibrary(kinds)
    : pickDocument(kinds);

export function createMediaServices(): MediaServices {
  return { fileSystem, pickFile, resizeImage, viewDocument, Camera, SignaturePad, VideoPlayer };
}
