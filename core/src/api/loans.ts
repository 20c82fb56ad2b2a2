import type { RouteTable } from './route';

export const loanRoutes = {} as const satisfies RouteTable;
