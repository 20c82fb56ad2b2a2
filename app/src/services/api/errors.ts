import { ApiError, errorMessage, type ErrorCode } from '@giveaway/core';
import { currentLanguage } from '../../libs/i18n';

export function hasCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** No answer arrived, so the server may or may not have acted. */
export function isNetworkError(error: unknown): boolean {
  return hasCode(error, 'offline', 'timeout');
}

/** The server said no, and would say so again. */
export function isRefusal(error: unknown): boolean {
  const status = error instanceof ApiError ? error.status : 0;
  return status >= 400 && status < 500 && !hasCode(error, 'too_fast');
}

/** A string is taken as already translated. */
export function errorText(error: unknown): string {
  if (typeof error === 'string') return error;
  return errorMessage(error instanceof ApiError ? error.code : 'server_error', currentLanguage());
}
