import { type Post } from '@giveaway/core';
import type { ReactElement } from 'react';
import { Banner, Column } from '../../components';
import { useT } from '../../libs/i18n';
import { useApiList } from '../../services/api';
import { DealList } from '../Swaps/DealList';
import { LoanSteps } from './LoanCard';

export function LoanSection({ post }: { post: Post }): ReactElement | null {
  const t = useT();
  const enabled = post.type === 'lend';
  const loans = useApiList('loans', { params: { id: post.id } }, { enabled });
  if (!enabled) return null;

  return (
    <Column gap="md">
      <Banner
        icon="calendar-clock-outline"
        text={t('loans.period', { count: post.maxLendDays ?? 0 })}
      />
      <DealList
        list={loans}
        renderItem={loan => <LoanSteps key={loan.id} loan={loan} outsideChat />}
      />
    </Column>
  );
}
