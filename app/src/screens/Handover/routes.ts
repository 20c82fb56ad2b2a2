import type { FeatureRoutes } from '../../navigation/define';

export type HandoverParams = {
  Replies: { postId: string };
  Rate: { postId: string };
};

export const handoverRoutes: FeatureRoutes<HandoverParams> = {};
