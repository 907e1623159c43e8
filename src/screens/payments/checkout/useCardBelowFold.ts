import { useRef, useState } from 'react';
import { useWindowDimensions, type ScrollView, type View } from 'react-native';

/** The footer, and as much of the card as it takes to see what it asks for. */
const ROOM_NEEDED = 200;

/** Tells when the page's last card starts out of sight, and scrolls to it. */
export function useCardBelowFold() {
  const { height } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const ref = useRef<View>(null);
  const [top, setTop] = useState(0);

  return {
    scrollRef,
    cardProps: {
      ref,
      onLayout: () => ref.current?.measureInWindow((_x, y) => setTop(y)),
    },
    outOfSight: top > height - ROOM_NEEDED,
    reveal() {
      scrollRef.current?.scrollToEnd({ animated: false });
      setTop(0);
    },
  };
}
