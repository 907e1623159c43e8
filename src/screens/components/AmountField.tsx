import { useLanguage } from '../../i18n/useLanguage';
import Field, { type FieldProps } from './Field';

/** Keeps the text as typed: a keypad's separator follows the phone, not the app. */
const AmountField = (props: FieldProps) => {
  const language = useLanguage();
  return (
    <Field
      large
      inputMode="decimal"
      autoComplete="off"
      {...(language === 'it' ? { suffix: '€' } : { prefix: '€' })}
      {...props}
    />
  );
};

export default AmountField;
