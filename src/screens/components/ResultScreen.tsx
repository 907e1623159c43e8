import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../helper/accessibility';
import { makeStyles, radius, space, useTheme } from '../../theme';
import Appear from './Appear';
import Title from './frame/Title';
import Screen from './Screen';
import Text from './Text';

const STATUSES = {
  success: { icon: Check, ink: 'positiveTile' },
  pending: { icon: Hourglass, ink: 'tile' },
  failure: { icon: X, ink: 'errorTile' },
  cancelled: { icon: Ban, ink: 'warningTile' },
} as const;

export type ResultStatus = keyof typeof STATUSES;

interface Props {
  status: ResultStatus;
  icon?: LucideIcon;
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  children?: ReactNode;
}

const ResultScreen = ({
  status,
  icon: Icon = STATUSES[status].icon,
  title,
  subtitle,
  footer,
  children,
}: Props) => {
  const { colours } = useTheme();
  const styles = useStyles();
  useAnnouncement(subtitle ? `${title}. ${subtitle}` : title);

  const hero = (
    <View role="status" style={styles.hero}>
      <Appear key={status} fromScale={0.6} style={styles.disc}>
        <Icon
          size={44}
          color={colours[STATUSES[status].ink]}
          strokeWidth={2.4}
        />
      </Appear>
      <Title>
        <Text variant="headline" tone="onBand" align="center">
          {title}
        </Text>
      </Title>
      {!!subtitle && (
        <Text tone="onBand" align="center">
          {subtitle}
        </Text>
      )}
    </View>
  );

  return (
    <Screen
      variant="hero"
      title={title}
      hero={hero}
      overlap={56}
      footer={footer}
    >
      {children}
    </Screen>
  );
};

export default ResultScreen;

const useStyles = makeStyles(({ colours }) => ({
  hero: { gap: space.sm, paddingTop: 60, paddingBottom: space.xl },
  disc: {
    alignSelf: 'center',
    padding: 20,
    marginBottom: space.md,
    borderRadius: radius.pill,
    backgroundColor: colours.onBand,
  },
}));
