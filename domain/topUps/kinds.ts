import { topUp } from './topUp';

export const topUpsKinds = { topUp };
