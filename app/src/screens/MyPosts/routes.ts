import type { FeatureRoutes } from '../../navigation/define';

export const MY_POSTS_TABS = ['active', 'reserved', 'done', 'drafts', 'expired'] as const;

export type MyPostsParams = {
  MyPosts: { tab?: (typeof MY_POSTS_TABS)[number] } | undefined;
};

export const myPostsRoutes: FeatureRoutes<MyPostsParams> = {
  MyPosts: { path: 'my-posts', load: () => import('./MyPostsScreen') },
};
