import { LIMITS, type PostShelf } from '@giveaway/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState, PagedList, Text, type IconName } from '../../components';
import { useT } from '../../libs/i18n';
import { useApiList } from '../../services/api';
import { MyPostCard } from './MyPostCard';

const icons: Record<PostShelf, IconName> = {
  active: 'gift-outline',
  reserved: 'bookmark-outline',
  done: 'check-circle-outline',
  expired: 'timer-sand',
};

export function Shelf({ shelf }: { shelf: PostShelf }): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const list = useApiList('myPosts', { query: { shelf } });
  const used = list.items.length;
  const create = { label: t('myPosts.create'), onPress: () => navigation.navigate('CreatePost') };
  return (
    <PagedList
      list={list}
      renderItem={post => <MyPostCard key={post.id} post={post} />}
      header={
        shelf === 'active' &&
        used > 0 && (
          <Text variant="secondary">{t('myPosts.slots', { used, limit: LIMITS.activePosts })}</Text>
        )
      }
      empty={
        <EmptyState
          icon={icons[shelf]}
          title={t(`myPosts.empty.${shelf}`)}
          hint={t(`myPosts.emptyHint.${shelf}`)}
          action={shelf === 'active' ? create : undefined}
        />
      }
    />
  );
}
