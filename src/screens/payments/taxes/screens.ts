import F24Screen from './F24Screen';
import VehicleTaxScreen from './VehicleTaxScreen';

export const taxesScreens = {
  F24: () => F24Screen,
  VehicleTax: () => VehicleTaxScreen,
};
