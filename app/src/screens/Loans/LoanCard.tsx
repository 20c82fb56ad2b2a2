import type { ReactElement } from 'react';
import { RowCard } from '../../components';
import { useT } from '../../libs/i18n';

export function LoanCard(_props: { id: string }): ReactElement {
  return <RowCard title={useT()('chat.kinds.loan')} />;
}
