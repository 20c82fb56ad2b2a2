import type { ErrorTable } from './table';

export const chatErrors = {} as const satisfies ErrorTable;
