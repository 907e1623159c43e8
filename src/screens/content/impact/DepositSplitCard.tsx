import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EXAMPLE_DEPOSIT_CENTS,
  splitDeposit,
  type LoanBook,
} from '../../../../domain/content/loanBook';
import { useFormat } from '../../../helper/useFormat';
import Card from '../../components/Card';
import { AmountsHiddenContext } from '../../components/contexts';
import ShareBar from '../../components/ShareBar';
import Text from '../../components/Text';
import { CATEGORY_LOOKS } from '../categoryLooks';
import SectorRow from './SectorRow';

interface Props {
  loanBook: LoanBook;
  depositCents: number;
}

const DepositSplitCard = ({ loanBook, depositCents }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const hidden = useContext(AmountsHiddenContext);
  const example = depositCents === 0;
  const totalCents = example ? EXAMPLE_DEPOSIT_CENTS : depositCents;
  const shares = splitDeposit(totalCents, loanBook);
  const ownTitle = hidden ? 'hidden' : 'own';

  return (
    <Card>
      <View>
        <Text role="heading" aria-level={2} variant="heading">
          {t(`content.split.${example ? 'example' : ownTitle}`, {
            amount: format.money(totalCents, { compact: true }),
          })}
        </Text>
        <Text variant="caption" tone="muted">
          {t('content.split.basis', {
            day: format.day(loanBook.asOf, 'medium'),
          })}
        </Text>
      </View>
      <ShareBar
        parts={shares.map(({ sector, lentCents }) => ({
          colour: CATEGORY_LOOKS[sector].colour,
          weight: lentCents,
        }))}
      />
      <View>
        {shares.map(({ sector, shareCents }) => (
          <SectorRow
            key={sector}
            sector={sector}
            shareCents={shareCents}
            example={example}
          />
        ))}
      </View>
      <Text variant="caption" tone="muted">
        {t('content.split.note')}
      </Text>
    </Card>
  );
};

export default DepositSplitCard;
