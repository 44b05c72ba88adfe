import type { PdfServices } from '../../src/native/types/pdf';
import type { FakeEnvironment } from './device';

export function createFakePdfServices(_environment: FakeEnvironment): PdfServices {
  return {}; // UNIMPLEMENTED
}
