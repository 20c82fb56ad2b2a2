import { takesLoanRequests, type Post } from '@giveaway/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner, Button, Column } from '../../components';
import { useT } from '../../libs/i18n';
import { useApiList } from '../../services/api';
import { useMe } from '../../stores/session.store';
import { DealList } from '../Swaps/DealList';
import { LoanSteps } from './LoanCard';

export function LoanSection({ post }: { post: Post }): ReactElement | null {
  const t = useT();
  const navigation = useNavigation();
  const mayRequest = post.ownerId !== useMe().id && takesLoanRequests(post);
  const enabled = post.type === 'lend';
  const loans = useApiList('loans', { params: { id: post.id } }, { enabled });
  if (!enabled) return null;

  return (
    <Column gap="md">
      <Banner
        icon="calendar-clock-outline"
        text={t('loans.period', { count: post.maxLendDays ?? 0 })}
      />
      {mayRequest && (
        <Button
          variant="accent"
          label={t('loans.request')}
          onPress={() => navigation.navigate('RequestLoan', { postId: post.id })}
        />
      )}
      <DealList
        list={loans}
        renderItem={loan => <LoanSteps key={loan.id} loan={loan} outsideChat />}
      />
    </Column>
  );
}
