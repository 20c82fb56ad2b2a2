import type { Locale } from '../vocabulary';

export type ErrorEntry = Record<Locale, string> & { status: number };
export type ErrorTable = Record<string, ErrorEntry>;
