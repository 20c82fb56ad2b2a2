import type { FeatureRoutes } from '../../navigation/define';

export type GroupsParams = {
  Group: { groupId: string };
};

export const groupsRoutes: FeatureRoutes<GroupsParams> = {};
