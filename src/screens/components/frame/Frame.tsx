import { NavigationContext } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {
  createContext,
  useContext,
  useDeferredValue,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space } from '../../../theme';
import { useOnline } from '../contexts';
import Notice from '../Notice';
import Band from './Band';
import type { FrameProps } from './frameProps';
import TopBar, { TOP_BAR_HEIGHT } from './TopBar';

/** Lets the band's scrolling piece carry on from the fixed one. */
export const BarHeightContext = createContext(0);

/** The room to leave at the screen's foot, where no tab bar clears the home bar already. */
export function useBottomSpace() {
  const { bottom } = useSafeAreaInsets();
  const inTabs = useContext(NavigationContext)?.getState().type === 'tab';
  return inTabs ? space.lg : Math.max(bottom + space.sm, space.lg);
}

const Frame = ({
  children,
  ...props
}: FrameProps & { children: ReactNode }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomSpace();
  const hasBar = props.variant !== 'hero';
  // The bar comes first, so that the screen's calls go out while the rest is built.
  const built = useDeferredValue(true, !hasBar || !!props.atOnce);
  const [barHeight, setBarHeight] = useState(
    top + (hasBar ? TOP_BAR_HEIGHT : 0),
  );

  return (
    // Android draws edge to edge, so it needs the padding as much as iOS does.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View
        style={[styles.bar, { paddingTop: top }]}
        onLayout={event => setBarHeight(event.nativeEvent.layout.height)}
      >
        <Band centredBelow={hasBar ? undefined : barHeight} />
        {hasBar && <TopBar {...props} />}
        {!online && (
          <View style={styles.banner}>
            <Notice
              tone="warning"
              icon={CloudOff}
              message={props.offlineText ?? t('common.offlineBanner')}
            />
          </View>
        )}
      </View>
      <BarHeightContext value={barHeight}>{built && children}</BarHeightContext>
      {built && !!props.footer && (
        <View style={[styles.footer, { paddingBottom }]}>{props.footer}</View>
      )}
    </KeyboardAvoidingView>
  );
};

export default Frame;

const useStyles = makeStyles(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  bar: { zIndex: 1 },
  banner: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  footer: { gap: 10, paddingHorizontal: space.lg, paddingTop: space.md },
}));
