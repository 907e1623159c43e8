import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../helper/accessibility';
import {
  radius,
  space,
  STATUS_COLOURS,
  TOUCH_TARGET,
  useTheme,
  type StatusTone,
} from '../../theme';
import Text from './Text';
import Touchable from './Touchable';

export const STATUS_ICONS = {
  info: Info,
  neutral: Info,
  positive: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface Props {
  tone?: StatusTone;
  title?: string;
  message: string;
  icon?: LucideIcon;
  onPress?(): void;
  action?: { label: string; onPress(): void; needsNetwork?: boolean };
  children?: ReactNode;
}

const Notice = ({
  tone = 'info',
  title,
  message,
  icon: Icon = STATUS_ICONS[tone],
  onPress,
  action,
  children,
}: Props) => {
  const { colours } = useTheme();
  const { ink, ground } = STATUS_COLOURS[tone];
  const urgent = !onPress && (tone === 'error' || tone === 'warning');
  useAnnouncement(urgent ? message : undefined);

  const look = [styles.notice, { backgroundColor: colours[ground] }];
  const content = (
    <>
      <Icon size={19} color={colours[ink]} />
      <View style={styles.words}>
        {!!title && (
          <Text variant="label" tone={ink}>
            {title}
          </Text>
        )}
        <Text variant={onPress && !title ? 'label' : 'small'} tone={ink}>
          {message}
        </Text>
        {children}
        {action && (
          <Touchable
            onPress={action.onPress}
            needsNetwork={action.needsNetwork}
            style={styles.action}
          >
            <Text variant="label" tone={ink} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={[look, styles.banner]}>
      {content}
      <ChevronRight size={18} color={colours[ink]} />
    </Touchable>
  ) : (
    <View role={urgent ? 'alert' : undefined} style={look}>
      {content}
    </View>
  );
};

export default Notice;

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  banner: { minHeight: 48, alignItems: 'center' },
  words: { flex: 1, gap: 2 },
  action: {
    minHeight: TOUCH_TARGET,
    marginBottom: -space.sm,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
