import type { Queries } from '../database/database';
import type { OwnedOperation } from '../payments/paymentHandler';

export async function countQuickRepeatUse(
  _tx: Queries,
  _operation: OwnedOperation,
  _now: Date,
) {}
