import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { CODE_LENGTH } from '../../../../domain/auth/rules';
import { useReportActivity } from '../../../hooks/useReportActivity';
import { makeStyles, radius, space } from '../../../theme';
import { codeIn } from './codeIn';

interface Props {
  value: string;
  wrong: boolean;
  autoFocus: boolean;
  onChange(code: string): void;
  onSubmit(): void;
}

const CodeInput = ({ value, wrong, autoFocus, onChange, onSubmit }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportActivity = useReportActivity();
  const cells = useRef<OtpInputRef>(null);
  useLayoutEffect(() => cells.current?.setValue(value), [value]);

  return (
    <OtpInput
      ref={cells}
      numberOfDigits={CODE_LENGTH}
      autoFocus={autoFocus}
      hideStick
      textProps={{ maxFontSizeMultiplier: 1.6 }}
      // Left to itself, the library drops a pasted code that has a space in it.
      textInputProps={{
        'aria-label': t('auth.code.label'),
        value,
        maxLength: undefined,
        onSubmitEditing: onSubmit,
        onChangeText(text) {
          reportActivity();
          onChange(codeIn(text));
        },
      }}
      theme={{
        containerStyle: styles.cells,
        pinCodeContainerStyle: wrong ? styles.wrongCell : styles.cell,
        focusedPinCodeContainerStyle: styles.focusedCell,
        pinCodeTextStyle: styles.digit,
      }}
    />
  );
};

const useStyles = makeStyles(({ colours, type }) => {
  const cell = { flex: 1, height: 54, borderRadius: radius.control };
  return {
    cells: { gap: space.sm },
    cell: { ...cell, borderColor: colours.border },
    wrongCell: { ...cell, borderColor: colours.error },
    focusedCell: { borderWidth: 2, borderColor: colours.accent },
    digit: { ...type.figure, color: colours.text },
  };
});

export default CodeInput;
