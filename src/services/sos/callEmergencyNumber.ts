import { createApiError } from '../../api/apiError';
import type { AppServices } from '../types';

/** The same number serves the United States, Canada and Mexico. */
export const EMERGENCY_NUMBER = '911';

/** Opens the dialer. Rejects with `dialer_unavailable` on a device that cannot call. */
export async function callEmergencyNumber({ native }: Pick<AppServices, 'native'>): Promise<void> {
  try {
    await native.links.openUrl(`tel:${EMERGENCY_NUMBER}`);
  } catch (error) {
    throw createApiError('dialer_unavailable', String(error));
  }
}
