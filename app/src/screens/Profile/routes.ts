import type { FeatureRoutes } from '../../navigation/define';

export type ProfileParams = {
  PublicProfile: { userId: string };
};

export const profileRoutes: FeatureRoutes<ProfileParams> = {
  PublicProfile: { path: 'people/:userId', load: () => import('../Handover/PublicProfileScreen') },
};
