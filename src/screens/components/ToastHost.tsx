import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useAnnouncement } from '../../helper/accessibility';
import {
  makeStyles,
  radius,
  space,
  STATUS_COLOURS,
  useTheme,
  type StatusTone,
} from '../../theme';
import { STATUS_ICONS } from './Notice';
import Row from './Row';
import Text from './Text';

/** Clears the tab bar and a screen's main button. */
const BOTTOM_CLEARANCE = 80;

const StripedToast = ({ tone, text }: { tone: StatusTone; text?: string }) => {
  const { colours } = useTheme();
  const styles = useStyles();
  const { ink, ground } = STATUS_COLOURS[tone];
  const Icon = STATUS_ICONS[tone];
  useAnnouncement(text);
  return (
    <Row
      role="status"
      style={[styles.toast, { backgroundColor: colours[ground] }]}
    >
      <View style={[styles.stripe, { backgroundColor: colours[ink] }]} />
      <Icon size={22} color={colours[ink]} />
      <Text variant="small" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
};

const striped =
  (tone: StatusTone): ToastConfig[string] =>
  ({ text1, isVisible }) =>
    isVisible && <StripedToast tone={tone} text={text1} />;

const config = {
  success: striped('positive'),
  error: striped('error'),
  info: striped('info'),
};

const ToastHost = () => (
  <Toast
    config={config}
    position="bottom"
    swipeable={false}
    bottomOffset={useSafeAreaInsets().bottom + BOTTOM_CLEARANCE}
  />
);

export default ToastHost;

const useStyles = makeStyles(() => ({
  toast: {
    width: '90%',
    padding: space.md,
    borderRadius: radius.card,
    boxShadow: '0 4px 16px rgba(12, 22, 36, 0.22)',
    pointerEvents: 'none',
  },
  stripe: { width: 4, alignSelf: 'stretch', borderRadius: radius.pill },
  text: { flex: 1 },
}));
