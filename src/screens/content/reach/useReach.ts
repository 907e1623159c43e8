import { Linking } from 'react-native';
import { useCopy } from '../../../helper/useCopy';

/** Opens the dialler or the mail app. A device that has neither gets the text on its clipboard. */
export function useReach() {
  const copy = useCopy();
  const open = (url: string, text: string) =>
    Linking.openURL(url).catch(() => copy(text));
  return {
    call: (phone: string) => open(`tel:${phone.replaceAll(' ', '')}`, phone),
    write: (email: string) => open(`mailto:${email}`, email),
    copy,
  };
}
