import type { BackgroundService } from '../types';

export const startWorkCache: BackgroundService = () => () => undefined; // UNIMPLEMENTED
