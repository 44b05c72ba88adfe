import { isAxiosError } from 'axios';
import type { ErrorBody } from './generated/endpoints';

/** A serializable failure. `status` is absent when no response arrived. */
export type ApiError = ErrorBody & { status?: number };

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'code' in error && 'fieldErrors' in error;
}

export function createApiError(code: string, message: string): ApiError {
  return { code, message, fieldErrors: [] };
}

export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) {
    return error;
  }
  if (!isAxiosError(error)) {
    return createApiError('unknown', String(error));
  }
  if (!error.response) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return createApiError(isTimeout ? 'timeout' : 'network', error.message);
  }
  const { status, data } = error.response;
  // A proxy's error page has no error body.
  return { ...(isApiError(data) ? data : createApiError('internal_error', error.message)), status };
}

export function isConnectionError(error: unknown): boolean {
  return ['network', 'timeout'].includes(toApiError(error).code);
}
