import type { ComponentType } from 'react';

export interface ScreenRoute {
  /** The address in browsers and links. Parameters that it does not name go in the query string. */
  path: string;
  load: () => Promise<{ default: ComponentType<never> }>;
}

export type FeatureRoutes<Params> = { [Name in keyof Params]: ScreenRoute };
