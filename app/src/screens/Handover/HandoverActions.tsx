import type { Post } from '@giveaway/core';

export function HandoverActions(_props: { post: Post }): null {
  return null;
}
