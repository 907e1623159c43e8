export const signaturesScreens = { Document: () => import('./DocumentScreen') };
