import { errorMessage, isErrorCode } from '@giveaway/core';
import { toast } from '../../components/toast';
import { currentLanguage, t } from '../../libs/i18n';
import { navigationRef } from '../navigation.service';
import { askForNotifications } from '../push/permission';
import type { Published } from './deliver';
import { flushOutbox, type Flushed } from './flush';

const showDrafts = (): void => navigationRef.navigate('MyPosts', { tab: 'drafts' });

/** Why the alert or the offer that came with a post did not go through, if so. */
export function asideOf({ alertRefusal, offerRefusal }: Published): string | undefined {
  const code = alertRefusal ?? offerRefusal ?? '';
  return isErrorCode(code) ? errorMessage(code, currentLanguage()) : undefined;
}

function announce({ published, refused }: Flushed): void {
  if (published.length > 0) askForNotifications();
  if (refused > 0) {
    return toast(t('posting.outbox.refused', { count: refused }), { onPress: showDrafts });
  }
  const post = published.find(asideOf) ?? published[0];
  if (!post) return;
  const { id: postId, title } = post;
  const detail = asideOf(post);
  toast(t('posting.outbox.published', { count: published.length, title }), {
    detail,
    onPress: () =>
      published.length === 1 || detail
        ? navigationRef.navigate('PostDetail', { postId })
        : navigationRef.navigate('MyPosts'),
  });
}

/** Sends what waits, and says what came of it. */
export function sendQueue(): void {
  void flushOutbox().then(announce);
}
