import { memo } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { makeStyles, MAX_TEXT_SCALE, type TextVariant } from '../../theme';

const TONES = [
  'text',
  'muted',
  'accent',
  'onTint',
  'positive',
  'warning',
  'error',
  'onBand',
  'onAccent',
] as const;
export type TextTone = (typeof TONES)[number];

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
  const type = useType();
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE[variant]}
      style={[type[variant], inks[tone], align && { textAlign: align }, style]}
      {...rest}
    />
  );
};

export default memo(Text);

const useType = makeStyles(({ type }) => ({ ...type }));

const useInks = makeStyles(({ colours }) =>
  Object.fromEntries(TONES.map(tone => [tone, { color: colours[tone] }])),
);
