import type { MediaServices } from '../types/media';
import { Camera } from './Camera';
import { pickFile, viewDocument } from './documents';
import { fileSystem } from './fileSystem';
import { resizeImage } from './imageResizer';
import { SignaturePad } from './SignaturePad';
import { VideoPlayer } from './VideoPlayer';

export function createMediaServices(): MediaServices {
  return { fileSystem, pickFile, resizeImage, viewDocument, Camera, SignaturePad, VideoPlayer };
}
