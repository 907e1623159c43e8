export const taxesScreens = {
  F24: () => import('./F24Screen'),
  VehicleTax: () => import('./VehicleTaxScreen'),
};
