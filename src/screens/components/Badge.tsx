import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { space, STATUS_COLOURS, useTheme, type StatusTone } from '../../theme';
import Row from './Row';
import Text from './Text';

interface Props {
  label: string;
  tone?: StatusTone;
  icon?: LucideIcon;
}

const Badge = ({ label, tone = 'info', icon: Icon }: Props) => {
  const { colours } = useTheme();
  const { ink, ground } = STATUS_COLOURS[tone];
  return (
    // The outer row keeps the pill as wide as its words, however the parent aligns it.
    <Row style={styles.holder}>
      <Row gap={6} style={[styles.pill, { backgroundColor: colours[ground] }]}>
        {Icon && <Icon size={14} color={colours[ink]} />}
        <Text variant="label" tone={ink} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Row>
  );
};

export default Badge;

const styles = StyleSheet.create({
  holder: { maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: 14,
  },
  label: { flexShrink: 1 },
});
