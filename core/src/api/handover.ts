import type { RouteTable } from './route';

export const handoverRoutes = {} as const satisfies RouteTable;
