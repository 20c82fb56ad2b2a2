import type { Post } from '@giveaway/core';

export function SwapSection(_props: { post: Post }): null {
  return null;
}
