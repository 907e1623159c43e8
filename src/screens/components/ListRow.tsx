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
  /** A mark that stays at the row's end when large text moves `trailing` below. */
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
        {largeText && <View style={styles.below}>{trailing}</View>}
      </View>
      {!largeText && trailing}
      {accessory}
      {chevron && <ChevronRight size={18} color={colours.muted} />}
    </>
  );

  return (
    <Row gap={0} style={!!action && styles.withAction}>
      {press.onPress ? (
        <Touchable aria-label={label} style={look} {...press}>
          {content}
        </Touchable>
      ) : (
        <View style={look}>{content}</View>
      )}
      {action}
    </Row>
  );
};

export default ListRow;

const useStyles = makeStyles(() => ({
  row: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: ROW_INSET,
    paddingVertical: space.md,
  },
  beforeAction: { paddingRight: space.xs },
  withAction: { paddingRight: space.xs },
  words: { flex: 1, gap: 1 },
  below: { alignItems: 'flex-start' },
}));
