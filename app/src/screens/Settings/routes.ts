import type { FeatureRoutes } from '../../navigation/define';

export type SettingsParams = {
  Settings: undefined;
};

export const settingsRoutes: FeatureRoutes<SettingsParams> = {};
