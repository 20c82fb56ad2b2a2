import { looksLikePrice } from '@giveaway/core/words';
import type { ReactElement } from 'react';
import { Banner } from '../../../components';
import { useT } from '../../../libs/i18n';

export function PriceReminder({ text }: { text: string }): ReactElement | null {
  const t = useT();
  return looksLikePrice(text) ? <Banner icon="heart-outline" text={t('posting.free')} /> : null;
}
