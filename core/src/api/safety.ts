import type { RouteTable } from './route';

export const safetyRoutes = {} as const satisfies RouteTable;
