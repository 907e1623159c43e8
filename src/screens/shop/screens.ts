import { signaturesScreens } from '../signatures/screens';

export const shopScreens = {
  ...signaturesScreens,
  Product: () => import('./ProductScreen'),
  ProductForm: () => import('./forms/ProductFormScreen'),
  Applications: () => import('./applications/ApplicationsScreen'),
  Application: () => import('./applications/ApplicationScreen'),
  SignApplication: () => import('./applications/SignApplicationScreen'),
};
