import type { FeatureRoutes } from '../../navigation/define';

export type PostDetailParams = {
  PostDetail: { postId: string };
};

export const postDetailRoutes: FeatureRoutes<PostDetailParams> = {
  PostDetail: { path: 'posts/:postId', load: () => import('./PostDetailScreen') },
};
