export const slipsScreens = {
  Scan: () => import('./ScanScreen'),
  Slip: () => import('./SlipScreen'),
};
