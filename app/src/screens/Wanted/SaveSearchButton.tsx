import type { Category, PostType } from '@giveaway/core';

export function SaveSearchButton(_search: {
  keywords: string;
  type?: PostType;
  category?: Category;
}): null {
  return null;
}
