import type { Post } from '@giveaway/core';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { size, space } from '../libs/theme';
import { PagedList, type PagedListProps } from './PagedList';
import { PostCard } from './PostCard';

const CARD_WIDTH = 210;

export function useGridColumns(): number {
  const { width, fontScale } = useWindowDimensions();
  const fewest = fontScale > 1.5 ? 1 : 2;
  return Math.max(fewest, Math.floor(Math.min(width, size.wide) / (CARD_WIDTH * fontScale)));
}

export function renderGridCard(post: Post): ReactElement {
  return (
    <View style={{ padding: space.sm }}>
      <PostCard post={post} />
    </View>
  );
}

export function PostGrid(
  props: Pick<PagedListProps<Post>, 'list' | 'empty' | 'header' | 'footer'>,
): ReactElement {
  return <PagedList {...props} columns={useGridColumns()} renderItem={renderGridCard} />;
}
