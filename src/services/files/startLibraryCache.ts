import type { BackgroundService } from '../types';

export const startLibraryCache: BackgroundService = () => () => undefined; // UNIMPLEMENTED
