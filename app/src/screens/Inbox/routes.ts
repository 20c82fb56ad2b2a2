import type { FeatureRoutes } from '../../navigation/define';

export type InboxParams = {
  Inbox: undefined;
};

export const inboxRoutes: FeatureRoutes<InboxParams> = {};
