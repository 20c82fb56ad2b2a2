import type { FeatureRoutes } from '../../navigation/define';

export type GroupsParams = {
  Group: { groupId: string };
  CreateGroup: undefined;
};

export const groupsRoutes: FeatureRoutes<GroupsParams> = {
  CreateGroup: { path: 'groups/new', load: () => import('./CreateGroupScreen') },
  Group: { path: 'groups/:groupId', load: () => import('./GroupScreen') },
};
