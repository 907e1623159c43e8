import type { ReactNode } from 'react';

export interface FrameProps {
  title: string;
  /** Draws the whole screen in its first frame. Otherwise the bar comes first. */
  atOnce?: boolean;
  /** `stack` has a back button, `tab` a large title, and `hero` no bar at all. */
  variant?: 'stack' | 'tab' | 'hero';
  /** Drawn in place of the title, which screen readers still get. */
  titleContent?: ReactNode;
  actions?: ReactNode;
  /** Stands on the band and scrolls with the page. */
  hero?: ReactNode;
  /** Stays at the foot of the screen, above the keyboard. */
  footer?: ReactNode;
  /** How far the band runs behind the first card. */
  overlap?: number;
  /** The spinner turns until what this returns has settled. */
  onRefresh?(): unknown;
  /** Replaces going back; null leaves the button out. */
  onBack?: (() => void) | null;
  offlineText?: string;
}
