import type { Post } from '@giveaway/core';

export function GroupPostTools(_props: { post: Post }): null {
  return null;
}
