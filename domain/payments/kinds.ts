import { collectionsKinds } from '../collections/kinds';
import { slipsKinds } from '../slips/kinds';
import { taxesKinds } from '../taxes/kinds';
import { topUpsKinds } from '../topUps/kinds';
import { transfersKinds } from '../transfers/kinds';
import type { KindRules } from './kindRules';
import type { OperationKind } from './operation';

export const KIND_RULES: Record<OperationKind, KindRules> = {
  ...transfersKinds,
  ...topUpsKinds,
  ...slipsKinds,
  ...taxesKinds,
  ...collectionsKinds,
};
