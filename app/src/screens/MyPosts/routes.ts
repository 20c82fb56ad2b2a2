import type { FeatureRoutes } from '../../navigation/define';

export type MyPostsParams = {
  MyPosts: undefined;
};

export const myPostsRoutes: FeatureRoutes<MyPostsParams> = {};
