import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { EmptyState, Loading, Screen } from '../../../components';
import { useT } from '../../../libs/i18n';
import { isOutgoing, useDrafts, type Draft } from '../../../stores/drafts.store';
import { useMe } from '../../../stores/session.store';

interface WithDraftProps {
  draftId?: string;
  children: (draft: Draft | undefined) => ReactElement;
}

function AsFound({ draftId, children }: WithDraftProps): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const [draft] = useState(useDrafts.getState().drafts.find(({ id }) => id === draftId));
  if (!draft || !isOutgoing(draft)) return children(draft);
  return (
    <Screen title={t('posting.title')}>
      <EmptyState
        icon="send-clock-outline"
        title={t('posting.onItsWay')}
        action={{
          label: t('posting.outbox.show'),
          onPress: () => navigation.navigate('MyPosts', { tab: 'drafts' }),
        }}
      />
    </Screen>
  );
}

/** Waits for the stored drafts, and gives a form the one that it was opened with. */
export function WithDraft(props: WithDraftProps): ReactElement {
  const { id } = useMe();
  return useDrafts(({ accountId }) => accountId === id) ? <AsFound {...props} /> : <Loading />;
}
