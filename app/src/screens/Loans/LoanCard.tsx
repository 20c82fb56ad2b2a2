import { loanDays, type Loan } from '@giveaway/core';
import type { ReactElement } from 'react';
import { Column, QueryView, Text } from '../../components';
import { formatDate } from '../../libs/format';
import { useT } from '../../libs/i18n';
import { useApiMutation, useApiQuery } from '../../services/api';
import { useMe } from '../../stores/session.store';
import { nameOf } from '../Safety/blocking';
import { DealCard } from '../Swaps/DealCard';

interface LoanStepsProps {
  loan: Loan;
  outsideChat?: boolean;
}

export function LoanSteps({ loan, outsideChat }: LoanStepsProps): ReactElement {
  const t = useT();
  const { id, borrower } = loan;
  const lender = loan.ownerId === useMe().id;
  const stage = loan.status === 'requested' && loan.acceptedAt ? 'accepted' : loan.status;
  const toAnswer = lender && stage === 'requested';
  const toStart = lender && stage === 'accepted';
  const name = nameOf(borrower);
  return (
    <DealCard
      id={id}
      title={lender ? t('loans.loanTo', { name }) : t('loans.yourLoan')}
      icon="calendar-clock-outline"
      status={t(`loans.status.${stage}`)}
      conversationId={outsideChat ? loan.conversationId : undefined}
      steps={[
        {
          label: t(toAnswer ? 'loans.decline' : 'loans.cancel'),
          call: useApiMutation('cancelLoan'),
          offered: loan.status === 'requested',
          second: true,
        },
        { label: t('loans.accept'), call: useApiMutation('acceptLoan'), offered: toAnswer },
        { label: t('loans.start'), call: useApiMutation('startLoan'), offered: toStart },
        {
          label: t('loans.return'),
          call: useApiMutation('returnLoan'),
          offered: lender && stage === 'active',
        },
      ]}
    >
      <Column>
        <Text variant="callout">{`${formatDate(loan.startDate)} – ${formatDate(loan.endDate)}`}</Text>
        <Text variant="secondary">{t('loans.days', { count: loanDays(loan) })}</Text>
      </Column>
      {toStart && <Text variant="secondary">{t('loans.startHint')}</Text>}
    </DealCard>
  );
}

/** A loan in its chat. */
export function LoanCard({ id }: { id: string }): ReactElement {
  const query = useApiQuery('getLoan', { params: { id } });
  return <QueryView query={query}>{loan => <LoanSteps loan={loan} />}</QueryView>;
}
