import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useReportActivity } from '../../hooks/useReportActivity';
import { radius, space, useTheme } from '../../theme';
import ListRow, { type ListRowProps } from './ListRow';
import { useBlocked } from './Touchable';

interface Props extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'iconTone' | 'disabled' | 'needsNetwork'
> {
  value: boolean;
  onChange(value: boolean): void;
}

const SwitchRow = ({ value, onChange, ...row }: Props) => {
  const { colours } = useTheme();
  const reportActivity = useReportActivity();
  const blocked = useBlocked(row);
  const track = colours[blocked ? 'divider' : value ? 'accent' : 'border'];
  return (
    <ListRow
      {...row}
      accessory={
        <View
          style={
            Platform.OS === 'web' && [
              inBrowser.track,
              { backgroundColor: track },
            ]
          }
        >
          <Switch
            aria-label={row.title}
            value={value}
            disabled={blocked}
            hitSlop={space.sm}
            color={colours.onAccent}
            thumbColor={value ? colours.onAccent : colours.onTile}
            trackColor={{ false: track, true: track }}
            ios_backgroundColor={track}
            onValueChange={next => {
              reportActivity();
              onChange(next);
            }}
            style={Platform.OS === 'web' && inBrowser.control}
          />
        </View>
      }
    />
  );
};

export default SwitchRow;

// A browser has no switch of its own, so there it is given a phone's size and shape.
const inBrowser = StyleSheet.create({
  track: { padding: 3, borderRadius: radius.pill },
  control: { height: 24 },
});
