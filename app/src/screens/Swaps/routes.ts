import type { FeatureRoutes } from '../../navigation/define';

export type SwapsParams = Record<never, never>;

export const swapsRoutes: FeatureRoutes<SwapsParams> = {};
