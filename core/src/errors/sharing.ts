import type { ErrorTable } from './table';

export const sharingErrors = {} as const satisfies ErrorTable;
