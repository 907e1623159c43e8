import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'error' | 'info';

const VISIBLE_MS = { success: 3000, info: 4000, error: 6000 };

export const showToast = (text: string, kind: ToastKind = 'success') =>
  Toast.show({ type: kind, text1: text, visibilityTime: VISIBLE_MS[kind] });
