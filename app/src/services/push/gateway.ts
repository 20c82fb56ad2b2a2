import { notificationSchema, type Notification, type PushPlatform } from '@giveaway/core';
import { api } from '../api';
import { onSocketEvent } from '../socket';

/** All that the app asks of a push service. A vendor's would replace `pushGateway` below. */
export interface PushGateway {
  register(token: string, platform: PushPlatform): Promise<void>;
  unregister(): Promise<void>;
  /** Listens until the returned function is called. */
  onMessage(listener: (notification: Notification) => void): () => void;
}

/** Takes notifications from our own socket, so it needs neither a vendor nor a permission. */
function localGateway(): PushGateway {
  let registered: string | undefined;
  return {
    async register(token, platform) {
      await api('registerPushToken', { body: { token, platform } });
      registered = token;
    },
    async unregister() {
      const token = registered;
      registered = undefined;
      if (token) await api('unregisterPushToken', { body: { token } });
    },
    onMessage: listener =>
      onSocketEvent('notification:new', data => {
        const notification = notificationSchema.safeParse(data).data;
        if (!notification) return;
        console.info(`Notification: ${notification.kind}`);
        listener(notification);
      }),
  };
}

export const pushGateway = localGateway();
