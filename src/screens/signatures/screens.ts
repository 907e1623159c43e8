import DocumentScreen from './DocumentScreen';

export const signaturesScreens = { Document: () => DocumentScreen };
