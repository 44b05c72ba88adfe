import type { BackgroundService } from '../types';

export const startUploads: BackgroundService = () => () => undefined; // UNIMPLEMENTED
