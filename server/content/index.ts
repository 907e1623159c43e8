import type { Area } from '../area';
import { articleRoutes } from './articles';
import { branchRoutes } from './branches';
import { contactRoutes } from './contacts';
import { loanBookRoutes } from './loanBook';
import { serviceNoticeRoutes } from './serviceNotices';

export const content: Area = {
  routes: [
    ...loanBookRoutes,
    ...articleRoutes,
    ...branchRoutes,
    ...contactRoutes,
    ...serviceNoticeRoutes,
  ],
};
