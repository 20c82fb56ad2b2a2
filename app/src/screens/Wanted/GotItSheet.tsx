import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import {
  Button,
  ChoiceRow,
  Column,
  InlineError,
  Loading,
  Sheet,
  Text,
  toast,
} from '../../components';
import { useT } from '../../libs/i18n';
import { useApiList, useApiMutation } from '../../services/api';

interface GotItSheetProps {
  postId: string;
  /** Who is ticked at first. */
  giverId: string | null;
  onClose: () => void;
}

export function GotItSheet({ postId, giverId, onClose }: GotItSheetProps): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const params = { id: postId };
  const replies = useApiList('replies', { params });
  // Null stands for "somewhere else", which is all that is left when nobody wrote.
  const [ticked, setTicked] = useState<string | null | undefined>(giverId ?? undefined);
  const [tried, setTried] = useState(false);
  const nobodyWrote = !replies.isPending && !replies.error && replies.items.length === 0;
  const userId = nobodyWrote ? null : ticked;
  const close = useApiMutation('handOverPost', {
    onSuccess({ reservedForId }) {
      onClose();
      if (reservedForId) navigation.navigate('Rate', { postId });
      else toast(t('wanted.own.closed'));
    },
  });

  return (
    <Sheet
      visible
      title={t(nobodyWrote ? 'wanted.own.gotIt' : 'wanted.own.from')}
      onClose={onClose}
      footer={
        <>
          <InlineError
            error={
              tried && userId === undefined
                ? t('wanted.own.chooseOne')
                : (close.error ?? replies.error)
            }
          />
          <Button
            label={t('wanted.own.close')}
            busy={close.isPending}
            onPress={() =>
              userId === undefined ? setTried(true) : close.mutate({ params, body: { userId } })
            }
          />
        </>
      }
    >
      {replies.isPending && <Loading />}
      {replies.items.length > 0 && (
        <Column role="radiogroup" aria-label={t('wanted.own.from')}>
          {replies.items.map(({ user }) => (
            <ChoiceRow
              key={user.id}
              icon="account-outline"
              label={user.displayName}
              selected={userId === user.id}
              onPress={() => setTicked(user.id)}
            />
          ))}
          <ChoiceRow
            icon="dots-horizontal"
            label={t('wanted.own.elsewhere')}
            selected={userId === null}
            onPress={() => setTicked(null)}
          />
        </Column>
      )}
      {replies.hasNextPage && (
        <Button small variant="text" label={t('home.more')} onPress={replies.loadMore} />
      )}
      <Text variant="secondary">{t('wanted.own.closes')}</Text>
    </Sheet>
  );
}
