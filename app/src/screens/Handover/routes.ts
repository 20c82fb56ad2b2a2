import type { FeatureRoutes } from '../../navigation/define';

export type HandoverParams = {
  Replies: { postId: string };
  Rate: { postId: string };
};

export const handoverRoutes: FeatureRoutes<HandoverParams> = {
  Replies: { path: 'posts/:postId/replies', load: () => import('./RepliesScreen') },
  Rate: { path: 'posts/:postId/rate', load: () => import('./RateScreen') },
};
