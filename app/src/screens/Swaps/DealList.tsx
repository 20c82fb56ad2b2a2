import type { ReactElement } from 'react';
import { Button, InlineError } from '../../components';
import { useT } from '../../libs/i18n';
import type { Paged } from '../../services/api/hooks';

interface DealListProps<Deal> {
  list: Paged<Deal>;
  renderItem: (deal: Deal) => ReactElement;
}

/** For inside a page that scrolls by itself. */
export function DealList<Deal>({ list, renderItem }: DealListProps<Deal>): ReactElement {
  const t = useT();
  return (
    <>
      {list.items.map(renderItem)}
      <InlineError error={list.error} />
      {list.hasNextPage && (
        <Button
          variant="text"
          label={t('swaps.more')}
          busy={list.isFetchingNextPage}
          onPress={list.loadMore}
        />
      )}
    </>
  );
}
