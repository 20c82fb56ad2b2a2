import type { FeatureRoutes } from '../../navigation/define';

export type MapParams = Record<never, never>;

export const mapRoutes: FeatureRoutes<MapParams> = {};
