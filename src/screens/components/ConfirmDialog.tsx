import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { makeStyles, radius, space } from '../../theme';
import Appear from './Appear';
import Button from './Button';
import Overlay from './Overlay';
import Text from './Text';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  needsNetwork?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

const ConfirmDialog = (props: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!props.visible) return null;

  return (
    <Overlay label={props.title} placement="center" onClose={props.onCancel}>
      <Appear fromScale={0.92} style={styles.dialog}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          style={styles.scroller}
        >
          <Text role="heading" aria-level={2} variant="title">
            {props.title}
          </Text>
          <Text tone="muted" style={styles.message}>
            {props.message}
          </Text>
          {props.children}
          <Button
            label={props.confirmLabel}
            variant={props.destructive ? 'destructive' : 'primary'}
            loading={props.loading}
            needsNetwork={props.needsNetwork}
            onPress={props.onConfirm}
          />
          <Button
            label={props.cancelLabel ?? t('common.cancel')}
            variant="text"
            onPress={props.onCancel}
          />
        </ScrollView>
      </Appear>
    </Overlay>
  );
};

export default ConfirmDialog;

const useStyles = makeStyles(({ colours }) => ({
  dialog: {
    flexShrink: 1,
    marginHorizontal: space.xl,
    marginBottom: space.xxl,
    borderRadius: radius.sheet,
    backgroundColor: colours.card,
  },
  scroller: { borderRadius: radius.sheet },
  content: { gap: space.sm, padding: space.xl, paddingBottom: space.md },
  message: { marginBottom: space.md },
}));
