import type { FeatureRoutes } from '../../navigation/define';

export type LoansParams = Record<never, never>;

export const loansRoutes: FeatureRoutes<LoansParams> = {};
