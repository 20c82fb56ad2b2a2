import type { ApiError, NewMessage } from '@giveaway/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api, invalidate } from '../../services/api';
import { forgetPhotos, uploadPhoto, withPhotos } from '../../services/photos';
import { askForNotifications } from '../../services/push/permission';

async function sendFirst(conversationId: string, body: NewMessage): Promise<void> {
  const keys = body.photoKey ? [body.photoKey] : [];
  await Promise.all(keys.map(key => uploadPhoto(key)));
  await withPhotos(keys, () => api('sendMessage', { params: { id: conversationId }, body }));
  void forgetPhotos(keys);
  askForNotifications();
}

/** Opens my chat about a post, after sending a first message if one is given. */
export function useOpenChat(
  postId: string,
  onOpened: () => void,
): UseMutationResult<string, ApiError, NewMessage | undefined> {
  const navigation = useNavigation();
  return useMutation({
    async mutationFn(message) {
      const { id } = await api('startConversation', { body: { postId } });
      if (message) await sendFirst(id, message);
      return id;
    },
    onSuccess(conversationId) {
      onOpened();
      navigation.navigate('Chat', { conversationId });
    },
    onSettled: () => void invalidate('conversations', 'getHandover'),
  });
}
