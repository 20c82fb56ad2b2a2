import { errorMessage, isErrorCode } from '@giveaway/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { toast } from '../../components/toast';
import { inBackground } from '../../libs/hooks/useIsLooking';
import { currentLanguage, t } from '../../libs/i18n';
import { takeTurns } from '../../libs/takeTurns';
import { useSession } from '../../stores/session.store';
import { navigationRef } from '../navigation.service';
import { askForNotifications } from '../push/permission';
import { registerAccountData } from '../session.service';
import type { Published } from './deliver';
import { flushOutbox, type Flushed } from './flush';

type Headline = Pick<Published, 'id' | 'title' | 'alertRefusal' | 'offerRefusal'>;

interface News {
  published: Headline[];
  refused: number;
}

const untoldKey = (accountId: string): string => `outbox:${accountId}:v1:untold`;
const inTurn = takeTurns();

registerAccountData({ wipe: id => inTurn(() => AsyncStorage.removeItem(untoldKey(id))) });

const showDrafts = (): void => navigationRef.navigate('MyPosts', { tab: 'drafts' });

/** Why the alert or the offer that came with a post did not go through, if so. */
export function asideOf({ alertRefusal, offerRefusal }: Headline): string | undefined {
  const code = alertRefusal ?? offerRefusal ?? '';
  return isErrorCode(code) ? errorMessage(code, currentLanguage()) : undefined;
}

function announce({ published, refused }: News): void {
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

/** What happens while nobody looks is kept, and told when the app is next on screen. */
async function tell(accountId: string, flushed: Flushed): Promise<void> {
  const key = untoldKey(accountId);
  const stored = await AsyncStorage.getItem(key);
  if (useSession.getState().me?.id !== accountId) return;
  const news: News = stored ? JSON.parse(stored) : { published: [], refused: 0 };
  news.refused += flushed.refused;
  for (const { id, title, alertRefusal, offerRefusal } of flushed.published) {
    news.published.push({ id, title, alertRefusal, offerRefusal });
  }
  if (inBackground()) return AsyncStorage.setItem(key, JSON.stringify(news));
  announce(news);
  if (stored) await AsyncStorage.removeItem(key);
}

/** Sends the posts that wait, and says what came of it. */
export async function sendDrafts(): Promise<void> {
  const accountId = useSession.getState().me?.id;
  const flushed = await flushOutbox();
  if (accountId) await inTurn(() => tell(accountId, flushed));
}

export function sendQueue(): void {
  void sendDrafts();
}
