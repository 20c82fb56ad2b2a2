import type { RouteTable } from './route';

export const mapRoutes = {} as const satisfies RouteTable;
