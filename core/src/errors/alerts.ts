import type { ErrorTable } from './table';

export const alertErrors = {} as const satisfies ErrorTable;
