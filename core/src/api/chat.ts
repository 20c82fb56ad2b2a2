import type { RouteTable } from './route';

export const chatRoutes = {} as const satisfies RouteTable;
