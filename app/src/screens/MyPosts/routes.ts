import type { PostShelf } from '@giveaway/core';
import type { FeatureRoutes } from '../../navigation/define';

export type MyPostsParams = {
  MyPosts: { tab?: PostShelf | 'drafts' } | undefined;
};

export const myPostsRoutes: FeatureRoutes<MyPostsParams> = {
  MyPosts: { path: 'my-posts', load: () => import('./MyPostsScreen') },
};
