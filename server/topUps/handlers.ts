import { topUp } from './topUp';

export const topUpsHandlers = { topUp };
