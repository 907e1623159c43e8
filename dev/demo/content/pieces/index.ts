import { culture } from './culture';
import { environment } from './environment';
import { ethicalFinance } from './ethicalFinance';
import { internationalCooperation } from './internationalCooperation';
import { organicFarming } from './organicFarming';
import { renewableEnergy } from './renewableEnergy';
import { socialCooperation } from './socialCooperation';

export const PIECES = [
  ...renewableEnergy,
  ...socialCooperation,
  ...organicFarming,
  ...culture,
  ...internationalCooperation,
  ...environment,
  ...ethicalFinance,
];
