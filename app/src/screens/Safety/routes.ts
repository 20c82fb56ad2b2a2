import type { FeatureRoutes } from '../../navigation/define';

export type SafetyParams = Record<never, never>;

export const safetyRoutes: FeatureRoutes<SafetyParams> = {};
