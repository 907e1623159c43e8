import CatalogueScreen from './catalogue/CatalogueScreen';
import InstrumentScreen from './instrument/InstrumentScreen';
import OrderFormScreen from './orders/OrderFormScreen';
import OrderReviewScreen from './orders/OrderReviewScreen';
import OrderScreen from './orders/OrderScreen';
import OrdersScreen from './orders/OrdersScreen';
import PensionFundScreen from './pension/PensionFundScreen';

export const investmentsScreens = {
  PensionFund: () => PensionFundScreen,
  Catalogue: () => CatalogueScreen,
  Instrument: () => InstrumentScreen,
  OrderForm: () => OrderFormScreen,
  OrderReview: () => OrderReviewScreen,
  Order: () => OrderScreen,
  Orders: () => OrdersScreen,
};
