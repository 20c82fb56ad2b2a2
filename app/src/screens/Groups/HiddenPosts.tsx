import type { Group, Post } from '@giveaway/core';
import type { ReactElement } from 'react';
import {
  Button,
  EmptyState,
  IconDisc,
  InlineError,
  PagedList,
  RowCard,
  typeIcons,
} from '../../components';
import { useT } from '../../libs/i18n';
import { useApiList, useApiMutation } from '../../services/api';

function HiddenPost({ groupId, post }: { groupId: string; post: Post }): ReactElement {
  const t = useT();
  const restore = useApiMutation('restoreGroupPost');
  return (
    <RowCard
      leading={<IconDisc icon={typeIcons[post.type]} />}
      title={post.title}
      detail={post.owner.displayName}
    >
      <InlineError error={restore.error} />
      <Button
        small
        variant="outline"
        label={t('groups.restore')}
        accessibilityLabel={t('groups.restoreTitle', { title: post.title })}
        busy={restore.isPending}
        onPress={() => restore.mutate({ params: { id: groupId, postId: post.id } })}
      />
    </RowCard>
  );
}

export function HiddenPosts({ group: { id } }: { group: Group }): ReactElement {
  const t = useT();
  return (
    <PagedList
      list={useApiList('groupPosts', { params: { id }, query: { status: 'hidden' } })}
      renderItem={post => <HiddenPost key={post.id} groupId={id} post={post} />}
      empty={
        <EmptyState
          icon="eye-off-outline"
          title={t('groups.noHidden')}
          hint={t('groups.noHiddenHint')}
        />
      }
    />
  );
}
