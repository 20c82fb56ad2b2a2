import type { ErrorTable } from './table';

export const placeErrors = {} as const satisfies ErrorTable;
