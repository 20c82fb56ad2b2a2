export type HandoverTables = Record<never, never>;
