import type { OperationKind } from '../../domain/payments/operation';
import { collectionsHandlers } from '../collections/handlers';
import { slipsHandlers } from '../slips/handlers';
import { taxesHandlers } from '../taxes/handlers';
import { topUpsHandlers } from '../topUps/handlers';
import { transfersHandlers } from '../transfers/handlers';
import type { PaymentHandler } from './paymentHandler';

export const HANDLERS: Record<OperationKind, PaymentHandler> = {
  ...transfersHandlers,
  ...topUpsHandlers,
  ...slipsHandlers,
  ...taxesHandlers,
  ...collectionsHandlers,
};
