import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type NativeScrollEvent } from 'react-native';
import {
  GestureDetector,
  useNativeGesture,
  usePanGesture,
  useSimultaneousGestures,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { makeStyles, radius, TOUCH_TARGET, useTheme } from '../../../theme';
import { PullingContext } from '../contexts';
import Touchable from '../Touchable';

const TRIGGER_DISTANCE = 56;
const MAX_DISTANCE = 88;
const RESISTANCE = 0.6;

export type OnScroll = (event: {
  nativeEvent: Pick<NativeScrollEvent, 'contentOffset'>;
}) => void;

interface Props {
  onRefresh(): unknown;
  children(onScroll: OnScroll): ReactElement;
}

/** Its spinner is also a button, which slides in when a keyboard reaches it. */
const PullToRefresh = ({ onRefresh, children }: Props) => {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles();
  const [atTop, setAtTop] = useState(true);
  const pulling = useRef(false);
  const [refreshing, setRefreshing] = useState(false);
  const distance = useSharedValue(0);
  const slideTo = useCallback(
    (target: number) => distance.set(withTiming(target)),
    [distance],
  );
  const latestOnRefresh = useRef(onRefresh);
  useEffect(() => {
    latestOnRefresh.current = onRefresh;
  });

  const refresh = useCallback(async () => {
    setRefreshing(true);
    slideTo(TRIGGER_DISTANCE);
    await Promise.allSettled([latestOnRefresh.current()]);
    setRefreshing(false);
    slideTo(0);
  }, [slideTo]);

  // A new object would send the gesture and its worklets to the UI thread again at every render.
  const pullSettings = useMemo((): PanGestureConfig => {
    const grab = () => {
      pulling.current = true;
    };

    const release = (farEnough: boolean) => {
      setTimeout(() => (pulling.current = false));
      if (farEnough) void refresh();
      else slideTo(0);
    };

    return {
      enabled: atTop && !refreshing,
      activeOffsetY: 12,
      failOffsetY: -8,
      failOffsetX: [-12, 12],
      onActivate: () => {
        'worklet';
        scheduleOnRN(grab);
      },
      onUpdate: ({ translationY }) => {
        'worklet';
        distance.set(Math.min(translationY * RESISTANCE, MAX_DISTANCE));
      },
      onDeactivate: () => {
        'worklet';
        scheduleOnRN(release, distance.get() >= TRIGGER_DISTANCE);
      },
    };
  }, [atTop, refreshing, distance, refresh, slideTo]);
  const scroll = useNativeGesture();
  const pull = usePanGesture(pullSettings);
  const gestures = useSimultaneousGestures(scroll, pull);

  const slide = useAnimatedStyle(() => ({
    opacity: Math.min(distance.get() / TRIGGER_DISTANCE, 1),
    transform: [
      { translateY: distance.get() - TOUCH_TARGET },
      { rotate: `${(distance.get() / TRIGGER_DISTANCE) * 180}deg` },
    ],
  }));

  return (
    <View collapsable={false} style={styles.area}>
      <Animated.View style={[styles.indicator, slide]}>
        <Touchable
          aria-label={t('common.refresh')}
          aria-busy={refreshing}
          onPress={refresh}
          onFocus={() => slideTo(TRIGGER_DISTANCE)}
          onBlur={() => slideTo(0)}
          style={styles.disc}
        >
          {refreshing ? (
            <ActivityIndicator aria-hidden color={colours.accent} />
          ) : (
            <RefreshCw size={20} color={colours.accent} />
          )}
        </Touchable>
      </Animated.View>
      <PullingContext value={pulling}>
        <GestureDetector
          gesture={gestures}
          touchAction={atTop ? 'pan-down' : 'pan-y'}
        >
          {children(event => setAtTop(event.nativeEvent.contentOffset.y < 1))}
        </GestureDetector>
      </PullingContext>
    </View>
  );
};

export default PullToRefresh;

const useStyles = makeStyles(({ colours }) => ({
  area: { flex: 1, overflow: 'hidden' },
  indicator: { position: 'absolute', top: 0, alignSelf: 'center', zIndex: 1 },
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colours.card,
    boxShadow: '0 2px 10px rgba(12, 22, 36, 0.3)',
  },
}));
