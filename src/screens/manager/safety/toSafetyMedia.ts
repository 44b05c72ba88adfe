import type { SafetyMedia } from '../../../api/generated/endpoints';
import type { UploadedFile } from '../../../components/media/UploadField';

export function toSafetyMedia({ fileId, mimeType }: UploadedFile): SafetyMedia {
  return { fileId, kind: mimeType.startsWith('video/') ? 'video' : 'image' };
}
