import { signaturesScreens } from '../signatures/screens';
import ApplicationScreen from './applications/ApplicationScreen';
import ApplicationsScreen from './applications/ApplicationsScreen';
import SignApplicationScreen from './applications/SignApplicationScreen';
import ProductFormScreen from './forms/ProductFormScreen';
import ProductScreen from './ProductScreen';

export const shopScreens = {
  ...signaturesScreens,
  Product: () => ProductScreen,
  ProductForm: () => ProductFormScreen,
  Applications: () => ApplicationsScreen,
  Application: () => ApplicationScreen,
  SignApplication: () => SignApplicationScreen,
};
