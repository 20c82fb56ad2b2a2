import type { RouteTable } from './route';

export const swapRoutes = {} as const satisfies RouteTable;
