import type { Post } from '@giveaway/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner, Button, Column } from '../../components';
import { useT } from '../../libs/i18n';
import { useApiList } from '../../services/api';
import { useMe } from '../../stores/session.store';
import { DealList } from './DealList';
import { Proposal } from './SwapCard';

export function SwapSection({ post }: { post: Post }): ReactElement | null {
  const t = useT();
  const navigation = useNavigation();
  const mayPropose = post.ownerId !== useMe().id && post.status === 'active' && !post.expired;
  const enabled = post.type === 'swap';
  const proposals = useApiList('swapProposals', { params: { id: post.id } }, { enabled });
  if (!enabled) return null;

  return (
    <Column gap="md">
      <Banner icon="swap-horizontal" title={t('swaps.wants')} text={post.wantsInExchange ?? ''} />
      {mayPropose && (
        <Button
          variant="accent"
          label={t('swaps.propose')}
          onPress={() => navigation.navigate('ProposeSwap', { postId: post.id })}
        />
      )}
      <DealList
        list={proposals}
        renderItem={proposal => <Proposal key={proposal.id} proposal={proposal} outsideChat />}
      />
    </Column>
  );
}
