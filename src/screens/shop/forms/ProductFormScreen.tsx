import type { ComponentType } from 'react';
import {
  PRODUCT_RULES,
  type Product,
} from '../../../../domain/products/products';
import { useLanguage } from '../../../i18n/useLanguage';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetOffersQuery } from '../../../store/api/products';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import NothingOnSale from '../NothingOnSale';
import AccountForm from './AccountForm';
import CardForm from './CardForm';
import DepositForm from './DepositForm';
import LoanForm from './LoanForm';
import type { FormProps } from './useApplicationForm';

const FORMS: { [P in Product]: ComponentType<FormProps<P>> } = {
  currentAccount: AccountForm,
  timeDeposit: DepositForm,
  creditCard: CardForm,
  personalLoan: LoanForm,
};

const ProductFormScreen = ({ route }: ScreenProps<'ProductForm'>) => {
  const { product, saved } = route.params;
  const language = useLanguage();
  const offers = useGetOffersQuery();
  const conditions = offers.data?.[product];
  const Form = FORMS[product] as ComponentType<FormProps<Product>>;

  return conditions ? (
    <Form conditions={conditions} saved={saved} />
  ) : (
    <Screen title={PRODUCT_RULES[product].name[language]}>
      <QueryState query={offers}>{() => <NothingOnSale />}</QueryState>
    </Screen>
  );
};

export default ProductFormScreen;
