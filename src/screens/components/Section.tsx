import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../theme';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
  title: string;
  action?: { label: string; spokenLabel?: string; onPress(): void };
  children?: ReactNode;
}

const Section = ({ title, action, children }: Props) => (
  <View style={styles.section}>
    <Row>
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        style={styles.title}
      >
        {title}
      </Text>
      {action && (
        <Touchable
          aria-label={action.spokenLabel}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="label" tone="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
    {children}
  </View>
);

export default Section;

const styles = StyleSheet.create({
  section: { gap: space.md, marginTop: space.xs },
  title: { flex: 1 },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    marginVertical: -space.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
