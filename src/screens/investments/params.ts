import type { Order, OrderSide } from '../../../domain/investments/order';

export type InvestmentsParams = {
  PensionFund: undefined;
  Catalogue: undefined;
  Instrument: { isin: string };
  OrderForm: { isin: string; side: OrderSide };
  OrderReview: { order: Order; draftName: string };
  /** The order as it was last seen, to show until the server answers. */
  Order: { order: Order };
  Orders: undefined;
};
