import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, space, useTheme } from '../../theme';
import Row from './Row';
import Text from './Text';

const STATES = {
  done: { Icon: CircleCheck, ink: 'positive' },
  current: { Icon: Clock, ink: 'accent' },
  todo: { Icon: Circle, ink: 'border' },
  failed: { Icon: CircleX, ink: 'error' },
} as const;

export interface TimelineStep {
  label: string;
  detail?: string;
  state: keyof typeof STATES;
}

const Timeline = ({ steps }: { steps: readonly TimelineStep[] }) => {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {steps.map(({ label, detail, state }) => {
        const { Icon, ink } = STATES[state];
        return (
          <Row key={label} role="listitem" accessible>
            <View role="img" aria-label={t(`common.steps.${state}`)}>
              <Icon size={21} color={colours[ink]} />
            </View>
            <View style={styles.words}>
              <Text
                variant="small"
                tone={state === 'todo' ? 'muted' : 'text'}
                style={styles.label}
              >
                {label}
              </Text>
              {!!detail && (
                <Text variant="caption" tone="muted">
                  {detail}
                </Text>
              )}
            </View>
          </Row>
        );
      })}
    </View>
  );
};

export default Timeline;

const useStyles = makeStyles(({ largeText }) => ({
  list: { gap: space.md },
  words: {
    flex: 1,
    flexDirection: largeText ? 'column' : 'row',
    alignItems: largeText ? 'stretch' : 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  label: { flexShrink: 1 },
}));
