import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { checkedBy } from '../../../../domain/api/schemas';
import { formatFigure } from '../../../../domain/money/formatMoney';
import { parseAmount } from '../../../../domain/money/parseAmount';
import { accept } from '../../../../domain/parsed';
import {
  f24ColumnsSchema,
  findAmountsFault,
  type F24Row,
  type F24Section,
} from '../../../../domain/taxes/f24Row';
import { useLanguage } from '../../../i18n/useLanguage';
import { centsOf } from '../checkout/centsOf';

// A printed form has "0,00" in the columns that it does not use.
const amountBox = () =>
  checkedBy(typed =>
    /^[\s0.,]*$/.test(typed) ? accept(0) : parseAmount(typed),
  )
    .notRequired()
    .nonNullable()
    .default('');

const schema = f24ColumnsSchema.shape({
  debit: amountBox().test('oneAmount', (debit, context) => {
    const message = findAmountsFault(
      centsOf(debit),
      centsOf(context.parent.credit),
    );
    return !message || context.createError({ message });
  }),
  credit: amountBox(),
  deduction: amountBox(),
});

/** One row of an F24 as a form, with its amounts as text. */
export function useRowForm(
  section: F24Section,
  row: F24Row | undefined,
  onSave: (row: F24Row) => void,
) {
  const language = useLanguage();
  const figure = (cents?: number) =>
    cents ? formatFigure(cents, language) : '';
  const form = useForm({
    mode: 'onTouched',
    resolver: yupResolver(schema),
    defaultValues: {
      ...schema.getDefault(),
      ...row,
      section,
      debit: figure(row?.debitCents),
      credit: figure(row?.creditCents),
      deduction: figure(row?.deductionCents),
    },
  });

  const save = form.handleSubmit(({ debit, credit, deduction, ...columns }) =>
    onSave({
      ...columns,
      debitCents: centsOf(debit),
      creditCents: centsOf(credit),
      deductionCents: centsOf(deduction),
    }),
  );
  return { form, save };
}

export type RowForm = ReturnType<typeof useRowForm>['form'];
