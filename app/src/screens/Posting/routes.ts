import type { PostType } from '@giveaway/core';
import type { FeatureRoutes } from '../../navigation/define';

export type PostingParams = {
  CreatePost: { type?: PostType; groupId?: string; title?: string } | undefined;
  EditPost: { postId: string };
  ClearOut: undefined;
};

export const postingRoutes: FeatureRoutes<PostingParams> = {};
