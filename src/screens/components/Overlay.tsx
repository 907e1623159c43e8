import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space } from '../../theme';

interface Props {
  label: string;
  placement: 'center' | 'flex-end';
  onClose(): void;
  children: ReactNode;
}

/** Dims the screen behind a sheet or a dialog, and keeps the focus inside it. */
const Overlay = ({ label, placement, onClose, children }: Props) => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[
          styles.scrim,
          { justifyContent: placement, paddingTop: top + space.lg },
        ]}
      >
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
          style={styles.outside}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
};

export default Overlay;

const useStyles = makeStyles(({ colours }) => ({
  scrim: { flex: 1, overflow: 'hidden', backgroundColor: colours.scrim },
  outside: { position: 'absolute', inset: 0 },
}));
