import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { romeDay } from '../../../../domain/calendar/days';
import type { Application } from '../../../../domain/products/application';
import { inGroupsOfFour } from '../../../../domain/text';
import { useFormat } from '../../../helper/useFormat';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FactRow from '../../components/FactRow';
import Notice from '../../components/Notice';
import Text from '../../components/Text';

/** What an approval has brought about, and how it stands today. */
const ApprovedProduct = ({ application }: { application: Application }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { product, openedAccount, deposit, loan } = application;

  return (
    <Card>
      <Notice
        tone="positive"
        message={t(
          deposit?.repaid
            ? 'products.deposit.repaid'
            : `products.${product}.approved`,
        )}
      />
      {deposit && (
        <FactRow
          label={t('products.deposit.maturity')}
          value={format.day(deposit.maturesOn)}
        />
      )}
      {loan && (
        <>
          <FactRow
            label={t('products.loan.paid')}
            value={String(loan.paidInstalments)}
          />
          <FactRow
            label={t('products.loan.remaining')}
            value={format.privateMoney(loan.remainingCents)}
          />
        </>
      )}
      {loan?.nextDueOn && (
        <>
          <FactRow
            label={t('products.loan.next')}
            value={format.day(loan.nextDueOn)}
          />
          {loan.nextDueOn < romeDay(new Date()) && (
            <Notice tone="warning" message={t('products.loan.overdue')} />
          )}
        </>
      )}
      {openedAccount && !deposit?.repaid && (
        <>
          <View>
            <Text variant="small" tone="muted">
              {t('accounts.iban')}
            </Text>
            <Text variant="label" selectable>
              {inGroupsOfFour(openedAccount.iban)}
            </Text>
          </View>
          <Button
            variant="outlined"
            label={t('products.application.seeAccount')}
            onPress={() =>
              navigation.navigate('AccountDetail', {
                accountId: openedAccount.id,
              })
            }
          />
        </>
      )}
    </Card>
  );
};

export default ApprovedProduct;
