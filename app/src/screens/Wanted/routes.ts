import type { FeatureRoutes } from '../../navigation/define';

export type WantedParams = {
  CreateWanted: { title?: string } | undefined;
  Alerts: undefined;
  Matches: undefined;
};

export const wantedRoutes: FeatureRoutes<WantedParams> = {};
