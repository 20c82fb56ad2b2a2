import type { RouteTable } from './route';

export const moderationRoutes = {} as const satisfies RouteTable;
