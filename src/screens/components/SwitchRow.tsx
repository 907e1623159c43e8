import { useReportActivity } from '../../hooks/useReportActivity';
import { useDevice } from '../../native/DeviceContext';
import { space, useTheme } from '../../theme';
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
  const { Switch } = useDevice();
  const reportActivity = useReportActivity();
  const blocked = useBlocked(row);
  const track = colours[blocked ? 'divider' : value ? 'accent' : 'border'];
  return (
    <ListRow
      {...row}
      accessory={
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
        />
      }
    />
  );
};

export default SwitchRow;
