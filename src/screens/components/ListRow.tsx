import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, space, useTheme } from '../../theme';
import IconTile, { type IconTone } from './IconTile';
import Row from './Row';
import Text from './Text';
import Touchable, { type TouchableProps } from './Touchable';

export const ROW_INSET = 14;

export interface ListRowProps extends Pick<
  TouchableProps,
  'onPress' | 'needsNetwork' | 'disabled' | 'role' | 'aria-checked'
> {
  title: string;
  titleLines?: number;
  subtitle?: string;
  icon?: LucideIcon;
  iconTone?: IconTone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A mark that stays at the row's end even when `trailing` moves below. */
  accessory?: ReactNode;
  chevron?: boolean;
  destructive?: boolean;
  label?: string;
  /** A control of its own, beside the row. */
  action?: ReactNode;
  children?: ReactNode;
}

const ListRow = ({
  title,
  titleLines,
  subtitle,
  icon,
  iconTone,
  leading,
  trailing,
  accessory,
  chevron,
  destructive,
  label,
  action,
  children,
  ...press
}: ListRowProps) => {
  const { colours, largeText } = useTheme();
  const styles = useStyles();
  const look = [styles.row, !!action && styles.beforeAction];
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={destructive ? 'error' : iconTone} />}
      {leading}
      <Row wrap gap={space.sm} lineGap={2} style={styles.middle}>
        <View style={styles.words}>
          <Text
            variant="strong"
            tone={destructive ? 'error' : 'text'}
            numberOfLines={largeText ? undefined : titleLines}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {trailing}
      </Row>
      {accessory}
      {chevron && <ChevronRight size={18} color={colours.muted} />}
    </>
  );

  const row = press.onPress ? (
    <Touchable aria-label={label} style={look} {...press}>
      {content}
    </Touchable>
  ) : (
    <View style={look}>{content}</View>
  );
  if (!action) return row;

  return (
    <Row gap={0} style={styles.withAction}>
      {row}
      {action}
    </Row>
  );
};

export default ListRow;

const useStyles = makeStyles(({ largeText }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: ROW_INSET,
    paddingVertical: space.md,
  },
  beforeAction: { flex: 1, paddingRight: space.xs },
  withAction: { paddingRight: space.xs },
  middle: { flex: 1 },
  // What trails moves below when it would leave the words less than this.
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: largeText ? '100%' : 96,
    gap: 1,
  },
}));
