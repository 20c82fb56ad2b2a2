import type { FeatureRoutes } from '../../navigation/define';

export type InboxParams = {
  Inbox: undefined;
};

export const inboxRoutes: FeatureRoutes<InboxParams> = {
  Inbox: { path: 'inbox', load: () => import('./InboxScreen') },
};
