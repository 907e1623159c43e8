import { checkedBy } from '../../../../domain/api/schemas';
import type { Language } from '../../../../domain/language';
import { formatFigure } from '../../../../domain/money/formatMoney';
import { parseAmount } from '../../../../domain/money/parseAmount';
import { meansFields, type Means } from '../../../../domain/products/fields';

export const typedMeansFields = {
  employment: meansFields.employment,
  monthlyIncome: checkedBy(parseAmount),
};

export const typedMeans = (saved: Means | undefined, language: Language) => ({
  employment: saved?.employment,
  monthlyIncome: saved ? formatFigure(saved.monthlyIncomeCents, language) : '',
});
export type TypedMeans = ReturnType<typeof typedMeans>;
