import type { FeatureRoutes } from '../../navigation/define';

export type WantedParams = {
  CreateWanted: { draftId?: string; title?: string; groupId?: string } | undefined;
  Alerts: undefined;
  /** With `postId`, the new alert belongs to that Wanted post, whose `title` suggests keywords. */
  NewAlert: { postId?: string; title?: string } | undefined;
  EditAlert: { alertId: string };
  Matches: undefined;
  AlertMatches: { alertId: string };
};

export const wantedRoutes: FeatureRoutes<WantedParams> = {
  CreateWanted: { path: 'ask', load: () => import('./CreateWantedScreen') },
  Alerts: { path: 'alerts', load: () => import('./AlertsAndMatchesScreen') },
  Matches: { path: 'matches', load: () => import('./AlertsAndMatchesScreen') },
  NewAlert: { path: 'new-alert', load: () => import('./NewAlertScreen') },
  EditAlert: { path: 'alerts/:alertId', load: () => import('./EditAlertScreen') },
  AlertMatches: { path: 'alerts/:alertId/matches', load: () => import('./AlertMatchesScreen') },
};
