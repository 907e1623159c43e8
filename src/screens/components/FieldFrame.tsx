import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, useTheme } from '../../theme';
import FieldNote from './FieldNote';
import Row from './Row';
import Text from './Text';

export interface FieldFrameProps {
  label: string;
  /** An error code or a sentence. */
  error?: string;
  hint?: string;
}

interface Props extends FieldFrameProps {
  noteId?: string;
  focused?: boolean;
  children: ReactNode;
}

/** The outline with its label notched in, and the hint or error beneath. */
const FieldFrame = ({
  label,
  error,
  hint,
  noteId,
  focused,
  children,
}: Props) => {
  const { colours } = useTheme();
  const styles = useStyles();
  const highlight = error ? 'error' : focused ? 'accent' : undefined;

  return (
    <View style={styles.field}>
      <View>
        <Text
          aria-hidden
          variant="label"
          tone={highlight ?? 'muted'}
          style={styles.label}
        >
          {label}
        </Text>
        <Row gap={0} style={styles.box}>
          <View
            style={[
              styles.outline,
              { borderColor: colours[highlight ?? 'border'] },
              focused && styles.focused,
            ]}
          />
          {children}
        </Row>
      </View>
      <FieldNote id={noteId} error={error} hint={hint} />
    </View>
  );
};

export default FieldFrame;

const useStyles = makeStyles(({ colours }) => ({
  field: { gap: space.xs },
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginHorizontal: 9,
    marginBottom: -9,
    paddingHorizontal: 5,
    backgroundColor: colours.card,
    pointerEvents: 'none',
  },
  box: { minHeight: 56 },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: radius.input,
    pointerEvents: 'none',
  },
  focused: { borderWidth: 2 },
}));
