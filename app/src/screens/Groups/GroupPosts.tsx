import type { Group } from '@giveaway/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState, FloatingButton, PostGrid } from '../../components';
import { useT } from '../../libs/i18n';
import { useApiList } from '../../services/api';
import { GroupSummary } from './GroupSummary';

export function GroupPosts({ group }: { group: Group }): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const posts = useApiList('groupPosts', { params: { id: group.id } });
  return (
    <>
      <PostGrid
        list={posts}
        header={<GroupSummary group={group} />}
        empty={
          <EmptyState
            icon="lock-outline"
            title={t('groups.noPosts')}
            hint={t('groups.noPostsHint')}
          />
        }
      />
      <FloatingButton
        label={t('groups.post')}
        onPress={() => navigation.navigate('CreatePost', { groupId: group.id })}
      />
    </>
  );
}
