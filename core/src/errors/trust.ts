import type { ErrorTable } from './table';

export const trustErrors = {} as const satisfies ErrorTable;
