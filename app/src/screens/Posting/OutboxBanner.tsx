import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner, Touchable } from '../../components';
import { useT } from '../../libs/i18n';
import { useOnline } from '../../services/api';
import { useDrafts } from '../../stores/drafts.store';

const MOST_URGENT_FIRST = ['refused', 'queued', 'waitingForSlot'] as const;

/** Keeps posts that have not gone out in sight, and leads to them. */
export function OutboxBanner(): ReactElement | null {
  const t = useT();
  const navigation = useNavigation();
  const online = useOnline();
  const states = useDrafts(store => store.drafts).map(draft => draft.state);
  const state = MOST_URGENT_FIRST.find(candidate => states.includes(candidate));
  if (!state) return null;
  const count = states.filter(other => other === state).length;
  const title = t(`posting.outbox.${state === 'queued' && online ? 'sending' : state}`, { count });
  const text = t('posting.outbox.show');
  return (
    <Touchable
      aria-label={`${title}, ${text}`}
      onPress={() => navigation.navigate('MyPosts', { tab: 'drafts' })}
    >
      <Banner
        icon={state === 'refused' ? 'alert-circle-outline' : 'send-clock-outline'}
        title={title}
        text={text}
      />
    </Touchable>
  );
}
