import type { BackgroundService } from '../types';

export const startRouteProgress: BackgroundService = () => () => undefined; // UNIMPLEMENTED
