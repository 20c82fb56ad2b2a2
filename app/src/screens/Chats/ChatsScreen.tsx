import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState, PagedList, Screen } from '../../components';
import { useT } from '../../libs/i18n';
import { useApiList } from '../../services/api';
import { ChatRow } from './ChatRow';

export default function ChatsScreen(): ReactElement {
  const t = useT();
  const { navigate } = useNavigation();
  const chats = useApiList('conversations');
  return (
    <Screen title={t('common.tabs.Chats')} offlineText={t('chat.offline')}>
      <PagedList
        list={chats}
        renderItem={conversation => <ChatRow conversation={conversation} />}
        empty={
          <EmptyState
            icon="chat-outline"
            title={t('chat.emptyTitle')}
            hint={t('chat.emptyHint')}
            action={{
              label: t('chat.browse'),
              onPress: () => navigate('Tabs', { screen: 'Home' }),
            }}
          />
        }
      />
    </Screen>
  );
}
