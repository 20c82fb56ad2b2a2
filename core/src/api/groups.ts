import type { RouteTable } from './route';

export const groupRoutes = {} as const satisfies RouteTable;
