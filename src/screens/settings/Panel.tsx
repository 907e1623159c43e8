import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme';
import Card from '../components/Card';
import Section from '../components/Section';

const Panel = ({ title, children }: PropsWithChildren<{ title: string }>) => (
  <Section title={title}>
    <Card tone="tint" gap={space.sm} style={styles.panel}>
      {children}
    </Card>
  </Section>
);

const styles = StyleSheet.create({
  panel: { padding: space.sm, borderRadius: radius.card + space.xs },
});

export default Panel;
