import { memo } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import type { MoneyStyle } from '../../../domain/money/formatMoney';
import { useFormat } from '../../helper/useFormat';
import type { TextVariant } from '../../theme';
import Text, { type TextTone } from './Text';

interface Props extends MoneyStyle {
  cents: number;
  /** For a price, or an amount being authorised, which the eye must not hide. */
  alwaysShown?: boolean;
  variant?: TextVariant;
  tone?: TextTone;
  style?: StyleProp<TextStyle>;
}

const Amount = ({
  cents,
  alwaysShown,
  variant = 'strong',
  tone,
  style,
  ...moneyStyle
}: Props) => {
  const format = useFormat();
  const [write, speak] = alwaysShown
    ? [format.money, format.spokenMoney]
    : [format.privateMoney, format.privateSpokenMoney];
  return (
    <Text
      aria-label={speak(cents, moneyStyle)}
      variant={variant}
      tone={tone ?? (moneyStyle.signed && cents > 0 ? 'positive' : 'text')}
      style={[{ fontVariant: ['tabular-nums'] }, style]}
    >
      {write(cents, moneyStyle)}
    </Text>
  );
};

export default memo(Amount);
