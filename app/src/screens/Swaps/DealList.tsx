import type { ReactElement } from 'react';
import { ShowMore } from '../../components';
import type { Paged } from '../../services/api/hooks';

interface DealListProps<Deal> {
  list: Paged<Deal>;
  renderItem: (deal: Deal) => ReactElement;
}

/** For inside a page that scrolls by itself. */
export function DealList<Deal>({ list, renderItem }: DealListProps<Deal>): ReactElement {
  return (
    <>
      {list.items.map(renderItem)}
      <ShowMore list={list} />
    </>
  );
}
