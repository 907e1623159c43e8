import { useEffect } from 'react';
import { AccessibilityInfo, Platform, type HostInstance } from 'react-native';

/** Has the phone's screen reader say `text` whenever it changes. */
export function useAnnouncement(text: string | undefined) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

export function moveFocusTo(element: HostInstance | null) {
  if (!element) return;
  if (Platform.OS === 'web') element.focus();
  else AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
}

interface BrowserElement {
  querySelectorAll(selector: string): Iterable<{ tabIndex: number }>;
}

/** In a browser, makes Tab pass over everything in `frame` but its text field. */
export function tabOnlyToField(frame: object | null) {
  if (Platform.OS !== 'web' || !frame) return;
  const stops = (frame as BrowserElement).querySelectorAll('div[tabindex]');
  for (const stop of stops) stop.tabIndex = -1;
}
