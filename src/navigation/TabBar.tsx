import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import House from 'lucide-react-native/icons/house';
import Send from 'lucide-react-native/icons/send';
import Sprout from 'lucide-react-native/icons/sprout';
import Store from 'lucide-react-native/icons/store';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '../screens/components/Text';
import Touchable from '../screens/components/Touchable';
import { useNewProposalCount } from '../screens/proposals/useNewProposalCount';
import { makeStyles, radius, space, useTheme } from '../theme';
import type { TabParams } from './routes';

const ICONS = {
  Home: House,
  Pay: Send,
  Investments: ChartPie,
  Shop: Store,
  Impact: Sprout,
};

// Five labels share the width, so iOS enlarges one on a long press instead.
const MAX_LABEL_SCALE = 1.2;

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabParams;
  selected: boolean;
  count: number;
}

const Tab = memo(({ name, selected, count, navigation }: TabProps) => {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles();
  const Icon = ICONS[name];
  const tone = selected ? 'accent' : 'muted';
  const tab = t(`common.tabs.${name}`);
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={count ? t('common.tabWithProposals', { tab, count }) : tab}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <View>
        <Icon size={24} color={colours[tone]} strokeWidth={1.9} />
        {count > 0 && (
          <View style={styles.badge}>
            <Text
              variant="label"
              tone="onAccent"
              maxFontSizeMultiplier={1}
              style={styles.label}
            >
              {count}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="label"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {tab}
      </Text>
    </Touchable>
  );
});

const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const styles = useStyles();
  const newProposals = useNewProposalCount();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name as keyof TabParams}
          selected={index === state.index}
          count={name === 'Investments' ? newProposals : 0}
          navigation={navigation}
        />
      ))}
    </View>
  );
};

export default TabBar;

const useStyles = makeStyles(({ colours }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colours.card,
    boxShadow: '0 -2px 8px rgba(12, 22, 36, 0.07)',
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingTop: 10,
    paddingBottom: space.sm,
  },
  label: { fontSize: 11.5, lineHeight: 16 },
  badge: {
    position: 'absolute',
    top: -5,
    left: 16,
    minWidth: 16,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colours.accent,
  },
}));
