import type { FeatureRoutes } from '../../navigation/define';

export type ChatsParams = {
  Chat: { conversationId: string };
};

export const chatsRoutes: FeatureRoutes<ChatsParams> = {
  Chat: { path: 'chats/:conversationId', load: () => import('./ChatScreen') },
};
