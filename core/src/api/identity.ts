import type { RouteTable } from './route';

export const identityRoutes = {} as const satisfies RouteTable;
