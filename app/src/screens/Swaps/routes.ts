import type { FeatureRoutes } from '../../navigation/define';

export type SwapsParams = {
  ProposeSwap: { postId: string };
};

export const swapsRoutes: FeatureRoutes<SwapsParams> = {
  ProposeSwap: { path: 'posts/:postId/swap', load: () => import('./ProposeSwapScreen') },
};
