import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useReportActivity } from '../../hooks/useReportActivity';
import {
  makeStyles,
  MAX_TEXT_SCALE,
  space,
  useTheme,
  type TextVariant,
} from '../../theme';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
}

/** Themed text entry with no box. Whatever frames it must show the focus. */
const BareInput = ({ variant = 'body', style, ...rest }: BareInputProps) => {
  const { colours, dark, type } = useTheme();
  const styles = useStyles();
  const reportActivity = useReportActivity();
  // A line height would push one line of text off centre on iOS.
  const { fontFamily, fontSize } = type[variant];
  return (
    <TextInput
      onChange={() => reportActivity()}
      autoCorrect={false}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_TEXT_SCALE[variant]}
      placeholderTextColor={colours.muted}
      cursorColor={colours.accent}
      style={[styles.input, { fontFamily, fontSize }, style]}
      {...rest}
    />
  );
};

export default BareInput;

const useStyles = makeStyles(({ colours }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: space.md,
    color: colours.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
