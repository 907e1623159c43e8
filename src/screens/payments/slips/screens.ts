import ScanScreen from './ScanScreen';
import SlipScreen from './SlipScreen';

export const slipsScreens = { Scan: () => ScanScreen, Slip: () => SlipScreen };
