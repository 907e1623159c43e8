import { memo, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { moneyParts } from '../../../domain/money/formatMoney';
import { useFormat } from '../../helper/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { MAX_TEXT_SCALE, useTheme } from '../../theme';
import Amount from './Amount';
import { AmountsHiddenContext } from './contexts';
import Text, { type TextTone } from './Text';

const CENTS_SCALE = 0.6;
const FIGURE_WIDTH_EM = 0.63;
const WIDEST_MARGINS = 100;

interface Props {
  cents: number;
  signed?: boolean;
  alwaysShown?: boolean;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
}

const Balance = ({ cents, signed, alwaysShown, tone, align }: Props) => {
  const { type } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const format = useFormat();
  const { major, minor } = moneyParts(cents, useLanguage(), { signed });

  if (useContext(AmountsHiddenContext) && !alwaysShown) {
    return (
      <Amount
        cents={cents}
        variant="balance"
        tone={tone}
        style={{ textAlign: align }}
      />
    );
  }

  // It follows the system's text size only as far as one line can hold it.
  const length = major.length + minor.length * CENTS_SCALE;
  const fitting = (width - WIDEST_MARGINS) / (length * FIGURE_WIDTH_EM);
  const scale = Math.min(fontScale, MAX_TEXT_SCALE.balance);
  const fontSize = Math.min(type.balance.fontSize, fitting / scale);

  return (
    <Text
      aria-label={format.spokenMoney(cents, { signed })}
      variant="balance"
      tone={tone}
      align={align}
      style={{ fontSize, fontVariant: ['tabular-nums'] }}
    >
      {major}
      <Text
        variant="balance"
        tone={tone}
        style={{ fontSize: fontSize * CENTS_SCALE }}
      >
        {minor}
      </Text>
    </Text>
  );
};

export default memo(Balance);
