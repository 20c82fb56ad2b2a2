import type { Conversation } from '@giveaway/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  CountBadge,
  NameAndAge,
  PostThumb,
  Row,
  Text,
  Touchable,
} from '../../components';
import { useT } from '../../libs/i18n';
import { keepConversation } from '../../services/chat';
import { useUnsent } from '../../stores/unsent.store';
import { nameOf } from '../Safety/blocking';
import { previewOf, standingOf } from './wording';

export function ChatRow({ conversation }: { conversation: Conversation }): ReactElement {
  const { id, partner, post, unreadCount, lastMessageAt, ratingDue } = conversation;
  const t = useT();
  const { navigate } = useNavigation();
  const unsent = useUnsent(({ messages }) => messages.findLast(item => item.conversationId === id));
  const name = nameOf(partner);
  const title = post.title || t('chat.postGone');
  const status = ratingDue ? t('handover.rate.person', { name }) : standingOf(conversation);
  const preview = unsent
    ? t(unsent.problem ? 'chat.notSent' : 'chat.waiting')
    : previewOf(conversation);
  const label = [name, title, status, preview].filter(Boolean).join(', ');

  function open(): void {
    keepConversation(conversation);
    navigate('Chat', { conversationId: id });
  }

  return (
    <Touchable
      aria-label={unreadCount > 0 ? t('common.unread', { label, count: unreadCount }) : label}
      onPress={open}
    >
      <Card style={styles.card}>
        <PostThumb post={{ photoKeys: post.photoKey ? [post.photoKey] : [] }} size={64} />
        <Column grow style={styles.lines}>
          <NameAndAge name={name} at={lastMessageAt} />
          <Text variant="secondary" color="text" numberOfLines={1}>
            {title}
          </Text>
          <Row>
            <Text
              variant={unreadCount > 0 ? 'cardTitle' : 'callout'}
              color={unsent?.problem ? 'error' : unreadCount > 0 ? 'title' : 'muted'}
              numberOfLines={1}
              style={styles.grow}
            >
              {preview}
            </Text>
            <CountBadge count={unreadCount} />
          </Row>
          {!!status && status !== preview && (
            <Text variant="secondary" color="accent" numberOfLines={1}>
              {status}
            </Text>
          )}
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  lines: { gap: 2 },
  grow: { flex: 1 },
});
