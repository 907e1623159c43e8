import { useTranslation } from 'react-i18next';
import { DIGITS, LETTERS_AND_DIGITS } from '../../components/codeKeyboards';
import FormField from '../../components/FormField';
import FieldPair from './FieldPair';
import type { RowForm } from './useRowForm';

const InpsColumns = ({ form: { control } }: { form: RowForm }) => {
  const { t } = useTranslation();
  return (
    <>
      <FieldPair>
        <FormField
          control={control}
          name="entity"
          label={t('taxes.row.office')}
          {...DIGITS}
        />
        <FormField
          control={control}
          name="code"
          label={t('taxes.row.contribution')}
          {...LETTERS_AND_DIGITS}
        />
      </FieldPair>
      <FormField
        control={control}
        name="registration"
        label={t('taxes.row.registration')}
        {...LETTERS_AND_DIGITS}
      />
      <FieldPair>
        <FormField
          control={control}
          name="firstMonth"
          label={t('taxes.row.firstMonth')}
          hint={t('taxes.row.monthHint')}
          {...DIGITS}
        />
        <FormField
          control={control}
          name="lastMonth"
          label={t('taxes.row.lastMonth')}
          hint={t('taxes.row.ifGiven')}
          {...DIGITS}
        />
      </FieldPair>
    </>
  );
};

export default InpsColumns;
