import type { RouteTable } from './route';

export const alertRoutes = {} as const satisfies RouteTable;
