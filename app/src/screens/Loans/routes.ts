import type { FeatureRoutes } from '../../navigation/define';

export type LoansParams = {
  RequestLoan: { postId: string };
};

export const loansRoutes: FeatureRoutes<LoansParams> = {
  RequestLoan: { path: 'posts/:postId/loan', load: () => import('./RequestLoanScreen') },
};
