import type { BackgroundService } from '../types';

export const startRealtime: BackgroundService = () => () => undefined; // UNIMPLEMENTED
