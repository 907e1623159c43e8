import { useFormContext } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { parseIban } from '../../../../domain/identifiers/iban';
import { compactCode, inGroupsOfFour } from '../../../../domain/text';
import { useTheme } from '../../../theme';
import { LETTERS_AND_DIGITS } from '../../components/codeKeyboards';
import type { FieldProps } from '../../components/Field';
import FormField from '../../components/FormField';

const COUNTRY_AND_CHECK_DIGITS = 4;
const ONE_LINE_FROM_WIDTH = 375;
export const VALIDATED = { shouldValidate: true, shouldTouch: true };

/** The `iban` of the payment form around it. */
const IbanField = (props: Partial<FieldProps>) => {
  const { control, setValue, watch } = useFormContext<{ iban: string }>();
  const { largeText } = useTheme();
  const { width } = useWindowDimensions();

  /** A whole IBAN is judged at once; one that is still short, only on leaving the field. */
  function judge(typed: string) {
    const iban = parseIban(typed);
    if (iban.ok) setValue('iban', inGroupsOfFour(iban.value), VALIDATED);
    else if (
      iban.reason !== 'ibanLength' &&
      compactCode(typed).length > COUNTRY_AND_CHECK_DIGITS
    ) {
      setValue('iban', typed, VALIDATED);
    }
  }

  return (
    <FormField
      control={control}
      name="iban"
      label="IBAN"
      dense
      multiline={largeText || width < ONE_LINE_FROM_WIDTH}
      numberOfLines={largeText ? 3 : undefined}
      submitBehavior="submit"
      valid={parseIban(watch('iban')).ok}
      onChangeText={judge}
      {...LETTERS_AND_DIGITS}
      {...props}
    />
  );
};

export default IbanField;
