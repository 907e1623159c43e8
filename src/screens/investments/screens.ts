export const investmentsScreens = {
  PensionFund: () => import('./pension/PensionFundScreen'),
  Catalogue: () => import('./catalogue/CatalogueScreen'),
  Instrument: () => import('./instrument/InstrumentScreen'),
  OrderForm: () => import('./orders/OrderFormScreen'),
  OrderReview: () => import('./orders/OrderReviewScreen'),
  Order: () => import('./orders/OrderScreen'),
  Orders: () => import('./orders/OrdersScreen'),
};
