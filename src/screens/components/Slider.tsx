import { useState } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useReportActivity } from '../../hooks/useReportActivity';
import { makeStyles, radius, TOUCH_TARGET } from '../../theme';
import Row from './Row';
import Text from './Text';

const THUMB_SIZE = 28;
const TRACK_HEIGHT = 6;

const STEPS_BY_COMMAND: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** Writes a value, for the two ends and for screen readers. */
  describe(value: number): string;
  onChange(value: number): void;
}

const Slider = ({
  label,
  value,
  min,
  max,
  step,
  describe,
  onChange,
}: Props) => {
  const styles = useStyles();
  const reportActivity = useReportActivity();
  const [width, setWidth] = useState(0);
  const [held, setHeld] = useState(false);
  const within = (wanted: number) => Math.min(Math.max(wanted, min), max);
  const shown = within(value);
  const filled = `${(100 * (shown - min)) / (max - min || 1)}%` as const;

  const moveTo = (wanted: number) => {
    const next = within(Math.round(wanted / step) * step);
    reportActivity();
    if (next !== value) onChange(next);
  };
  const follow = ({ x }: { x: number }) =>
    moveTo(min + ((x - THUMB_SIZE / 2) / (width - THUMB_SIZE)) * (max - min));
  const obey = (command: string) => {
    const steps = STEPS_BY_COMMAND[command];
    if (steps) moveTo(shown + steps * step);
    return !!steps;
  };
  const keyboard: object = {
    onKeyDown(event: { key: string; preventDefault(): void }) {
      if (obey(event.key)) event.preventDefault();
    },
  };

  // A touch that goes up or down is left to scroll the page.
  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onBegin: () => setHeld(true),
    onUpdate: follow,
    onFinalize: () => setHeld(false),
  });
  const tap = useTapGesture({ runOnJS: true, onActivate: follow });
  const gesture = useCompetingGestures(drag, tap);

  return (
    <View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={shown}
          aria-valuetext={describe(shown)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={event => obey(event.nativeEvent.actionName)}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={styles.area}
          {...keyboard}
        >
          <View style={styles.track}>
            <View style={[styles.fill, { width: filled }]} />
            <View
              style={[styles.thumb, held && styles.held, { left: filled }]}
            />
          </View>
        </View>
      </GestureDetector>
      <Row aria-hidden justify="space-between" style={styles.ends}>
        <Text variant="caption" tone="muted">
          {describe(min)}
        </Text>
        <Text variant="caption" tone="muted">
          {describe(max)}
        </Text>
      </Row>
    </View>
  );
};

export default Slider;

const useStyles = makeStyles(({ colours }) => ({
  area: {
    height: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
    borderRadius: radius.control,
  },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colours.divider,
    pointerEvents: 'none',
  },
  fill: {
    height: TRACK_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colours.accent,
  },
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: 8,
    borderRadius: radius.pill,
    borderColor: colours.accent,
    backgroundColor: colours.card,
    boxShadow: '0 2px 6px rgba(12, 22, 36, 0.25)',
  },
  held: { boxShadow: `0 0 0 8px ${colours.accent}33` },
  ends: { marginTop: -6, pointerEvents: 'none' },
}));
