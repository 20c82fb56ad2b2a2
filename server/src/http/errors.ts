import { ApiError, type ErrorCode } from '@giveaway/core';

const CODE_BY_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'too_fast',
};

/** From the file system, SQLite and PostgreSQL. */
const DISK_FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
/** A lost connection, or PostgreSQL starting up, shutting down or overloaded. */
const UNREACHABLE = /^(ECONN\w+|EPIPE|ETIMEDOUT|SQLITE_BUSY|57P0\d|08\w{3}|53300|40001)$/;

/** Turns whatever was thrown into a refusal that gives nothing internal away. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const { code = '', statusCode = 500 } = Object(error) as { code?: string; statusCode?: number };
  if (DISK_FULL.test(code)) return new ApiError('storage_full');
  if (statusCode < 500) return new ApiError(CODE_BY_STATUS[statusCode] ?? 'invalid');
  return new ApiError(UNREACHABLE.test(code) ? 'unavailable' : 'server_error');
}
