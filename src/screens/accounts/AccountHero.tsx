import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '../../../domain/accounts/account';
import { inGroupsOfFour } from '../../../domain/text';
import { useCopy } from '../../helper/useCopy';
import { makeStyles, radius, space, TOUCH_TARGET, useTheme } from '../../theme';
import Amount from '../components/Amount';
import Balance from '../components/Balance';
import IconButton from '../components/IconButton';
import Row from '../components/Row';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import BalancesSheet from './BalancesSheet';

const AccountHero = ({ account }: { account: Account }) => {
  const { t } = useTranslation();
  const { colours, narrow } = useTheme();
  const styles = useStyles();
  const copy = useCopy();
  const [explaining, setExplaining] = useState(false);

  return (
    <>
      <Text variant="caption" tone="onBand">
        {t('accounts.availableBalance')}
      </Text>
      <Balance cents={account.availableBalanceCents} tone="onBand" />
      <Touchable onPress={() => setExplaining(true)} style={styles.accounting}>
        <Text variant="caption" tone="onBand">
          {t('accounts.accountingBalance')}
        </Text>
        <Info size={14} color={colours.onBand} />
        <Amount
          variant="caption"
          tone="onBand"
          cents={account.accountingBalanceCents}
        />
      </Touchable>
      <Row gap={0} style={styles.well}>
        <Text
          selectable
          variant={narrow ? 'caption' : 'small'}
          tone="onBand"
          style={styles.iban}
        >
          {inGroupsOfFour(account.iban)}
        </Text>
        <IconButton
          icon={Copy}
          tone="onBand"
          label={t('common.copyNamed', { name: t('accounts.iban') })}
          onPress={() => copy(account.iban, t('accounts.ibanCopied'))}
        />
      </Row>
      <BalancesSheet
        account={account}
        visible={explaining}
        onClose={() => setExplaining(false)}
      />
    </>
  );
};

export default memo(AccountHero);

const useStyles = makeStyles(({ colours }) => ({
  accounting: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    marginTop: -10,
    paddingVertical: 10,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 6,
  },
  well: {
    paddingLeft: 14,
    borderRadius: radius.control,
    backgroundColor: colours.bandWell,
  },
  iban: { flex: 1, paddingVertical: space.sm },
}));
