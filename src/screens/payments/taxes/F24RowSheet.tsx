import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  SECTION_NAMES,
  type F24Row,
  type F24Section,
} from '../../../../domain/taxes/f24Row';
import { useErrorText } from '../../../helper/useErrorText';
import { useLanguage } from '../../../i18n/useLanguage';
import Button from '../../components/Button';
import FormAmountField from '../../components/FormAmountField';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { centsOf } from '../checkout/centsOf';
import FieldPair from './FieldPair';
import InpsColumns from './InpsColumns';
import TaxColumns from './TaxColumns';
import TributeSearch from './TributeSearch';
import { useRowForm } from './useRowForm';

interface Props {
  section: F24Section;
  /** Absent for a new row. */
  row?: F24Row;
  onSave(row: F24Row): void;
  onRemove(): void;
  onClose(): void;
}

const F24RowSheet = ({ section, row, onSave, onRemove, onClose }: Props) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const errorText = useErrorText();
  const { form, save } = useRowForm(section, row, onSave);
  const {
    control,
    formState: { isDirty, errors },
  } = form;
  const [searching, setSearching] = useState(false);
  const [question, setQuestion] = useState<'discard' | 'remove'>();

  // The question takes the sheet's place: iOS can hang when two modals close at once.
  if (question) {
    const stay = () => setQuestion(undefined);
    return (
      <Sheet visible title={t(`taxes.row.${question}.title`)} onClose={stay}>
        <Text tone="muted">{t(`taxes.row.${question}.message`)}</Text>
        <Button
          variant="destructive"
          label={t(`taxes.row.${question}.confirm`)}
          onPress={question === 'remove' ? onRemove : onClose}
        />
        <Button variant="text" label={t('common.cancel')} onPress={stay} />
      </Sheet>
    );
  }

  if (searching) {
    return (
      <Sheet
        visible
        title={t('taxes.row.commonCodes')}
        onClose={() => setSearching(false)}
      >
        <TributeSearch
          section={section}
          onPick={code => {
            form.setValue('code', code, {
              shouldDirty: true,
              shouldValidate: true,
            });
            setSearching(false);
          }}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      visible
      title={SECTION_NAMES[section][language]}
      onClose={isDirty ? () => setQuestion('discard') : onClose}
      footer={
        <>
          <Button label={t('taxes.row.save')} onPress={() => save()} />
          {row && (
            <Button
              variant="text"
              label={t('taxes.row.remove.action')}
              onPress={() => setQuestion('remove')}
            />
          )}
        </>
      }
    >
      {section === 'INPS' ? (
        <InpsColumns form={form} />
      ) : (
        <TaxColumns form={form} onSearch={() => setSearching(true)} />
      )}
      <FieldPair>
        <FormAmountField
          control={control}
          name="debit"
          label={t('taxes.row.debit')}
          large={false}
        />
        <FormAmountField
          control={control}
          name="credit"
          label={t('taxes.row.credit')}
          large={false}
          onChangeText={() => errors.debit && form.trigger('debit')}
        />
      </FieldPair>
      {centsOf(form.watch('credit')) > 0 && (
        <Notice tone="warning" message={errorText('f24OffsetNotAllowed')} />
      )}
    </Sheet>
  );
};

export default F24RowSheet;
