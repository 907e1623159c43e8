import { Text as NativeText, type TextProps } from 'react-native';
import { MAX_TEXT_SCALE, useTheme, type TextVariant } from '../../theme';

export type TextTone =
  | 'text'
  | 'muted'
  | 'accent'
  | 'onTint'
  | 'positive'
  | 'warning'
  | 'error'
  | 'onBand'
  | 'onAccent';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
}

const Text = ({
  variant = 'body',
  tone = 'text',
  align,
  style,
  ...rest
}: Props) => {
  const { type, colours } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE[variant]}
      style={[type[variant], { color: colours[tone], textAlign: align }, style]}
      {...rest}
    />
  );
};

export default Text;
