import type { FeatureRoutes } from '../../navigation/define';

export type ModerationParams = Record<never, never>;

export const moderationRoutes: FeatureRoutes<ModerationParams> = {};
