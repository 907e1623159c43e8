import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Button, { type ButtonProps } from './Button';
import Card from './Card';
import Text from './Text';

interface Props {
  illustration: ComponentType;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

const EmptyState = ({
  illustration: Illustration,
  title,
  message,
  action,
  children,
}: Props) => (
  <Card>
    <View style={styles.story}>
      <Illustration />
      <Text role="heading" aria-level={2} variant="title" align="center">
        {title}
      </Text>
      {!!message && (
        <Text variant="small" tone="muted" align="center">
          {message}
        </Text>
      )}
    </View>
    {action && <Button variant="outlined" {...action} />}
    {children}
  </Card>
);

export default EmptyState;

const styles = StyleSheet.create({
  story: { gap: space.sm, padding: space.sm },
});
