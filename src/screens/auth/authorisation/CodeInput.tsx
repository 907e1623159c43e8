import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';
import { CODE_LENGTH } from '../../../../domain/auth/rules';
import { useReportActivity } from '../../../hooks/useReportActivity';
import { useDevice } from '../../../native/DeviceContext';
import { makeStyles, radius, space } from '../../../theme';
import { codeIn } from './codeIn';
import type { Authorisation } from './useAuthorisation';

const FOOTER_HEIGHT = 100;

interface Props {
  authorisation: Authorisation;
  autoFocus: boolean;
}

const CodeInput = ({ authorisation, autoFocus }: Props) => {
  const { cells, code, failure, setCellsOutOfSight } = authorisation;
  const { t } = useTranslation();
  const styles = useStyles();
  const device = useDevice();
  const reportActivity = useReportActivity();
  const footerTop = useWindowDimensions().height - FOOTER_HEIGHT;
  const frame = useRef<View>(null);
  const wrong = failure?.code === 'wrongCode' && !code;
  useLayoutEffect(() => cells.current?.setValue(code), [cells, code]);

  const checkSight = () =>
    frame.current?.measureInWindow((_x, y, _width, height) =>
      setCellsOutOfSight(!autoFocus && y + height / 2 > footerTop),
    );

  return (
    <View ref={frame} onLayout={checkSight}>
      <OtpInput
        ref={cells}
        numberOfDigits={CODE_LENGTH}
        autoFocus={autoFocus}
        onFocus={() => setCellsOutOfSight(false)}
        // The library draws a new focusable cell for each digit, and takes no props for it.
        onTextChange={() =>
          requestAnimationFrame(
            () => frame.current && device.tabOnlyToField(frame.current),
          )
        }
        hideStick
        textProps={{ maxFontSizeMultiplier: 1.6 }}
        // Left to itself, the library drops a pasted code that has a space in it.
        textInputProps={{
          'aria-label': t('auth.code.label'),
          value: code,
          maxLength: undefined,
          onSubmitEditing: authorisation.submitCode,
          onChangeText(text) {
            reportActivity();
            authorisation.typeCode(codeIn(text));
          },
        }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: wrong ? styles.wrongCell : styles.cell,
          focusedPinCodeContainerStyle: styles.focusedCell,
          pinCodeTextStyle: styles.digit,
        }}
      />
    </View>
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
