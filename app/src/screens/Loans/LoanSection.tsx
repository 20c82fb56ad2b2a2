import type { Post } from '@giveaway/core';

export function LoanSection(_props: { post: Post }): null {
  return null;
}
