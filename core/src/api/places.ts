import type { RouteTable } from './route';

export const placeRoutes = {} as const satisfies RouteTable;
