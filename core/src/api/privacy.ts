import type { RouteTable } from './route';

export const privacyRoutes = {} as const satisfies RouteTable;
