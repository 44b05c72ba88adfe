import type { BackgroundService } from '../types';

export const startTracking: BackgroundService = () => () => undefined; // UNIMPLEMENTED
