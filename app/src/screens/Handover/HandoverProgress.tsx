import type { Post } from '@giveaway/core';

export function HandoverProgress(_props: { post: Post }): null {
  return null;
}
