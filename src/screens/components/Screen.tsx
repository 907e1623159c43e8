import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Frame, { useBottomSpace } from './frame/Frame';
import type { FrameProps } from './frame/frameProps';
import Hero from './frame/Hero';
import PullToRefresh, { type OnScroll } from './frame/PullToRefresh';

interface Props extends FrameProps {
  /** False lets the children fill the screen, as a camera or a document does. */
  scroll?: boolean;
  children?: ReactNode;
}

const Screen = ({ scroll = true, children, ...frame }: Props) => {
  const bottomSpace = useBottomSpace();
  const paddingBottom = frame.footer ? space.sm : bottomSpace;
  const page = (
    <>
      <Hero {...frame} />
      <View style={[styles.body, !scroll && styles.fill, { paddingBottom }]}>
        {children}
      </View>
    </>
  );

  const scrollingPage = (onScroll?: OnScroll) => (
    <ScrollView
      tabIndex={0}
      onScroll={onScroll}
      scrollEventThrottle={32}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {page}
    </ScrollView>
  );

  return (
    <Frame {...frame}>
      {!scroll ? (
        page
      ) : frame.onRefresh ? (
        <PullToRefresh onRefresh={frame.onRefresh}>
          {scrollingPage}
        </PullToRefresh>
      ) : (
        scrollingPage()
      )}
    </Frame>
  );
};

export default Screen;

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  body: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg },
  fill: { flexShrink: 1, flexBasis: 0 },
});
