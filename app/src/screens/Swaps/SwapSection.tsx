import type { Post } from '@giveaway/core';
import type { ReactElement } from 'react';
import { Banner, Column } from '../../components';
import { useT } from '../../libs/i18n';
import { useApiList } from '../../services/api';
import { DealList } from './DealList';
import { Proposal } from './SwapCard';

export function SwapSection({ post }: { post: Post }): ReactElement | null {
  const t = useT();
  const enabled = post.type === 'swap';
  const proposals = useApiList('swapProposals', { params: { id: post.id } }, { enabled });
  if (!enabled) return null;

  return (
    <Column gap="md">
      <Banner icon="swap-horizontal" title={t('swaps.wants')} text={post.wantsInExchange ?? ''} />
      <DealList
        list={proposals}
        renderItem={proposal => <Proposal key={proposal.id} proposal={proposal} outsideChat />}
      />
    </Column>
  );
}
