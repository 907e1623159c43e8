import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import type { DirectDebit } from '../../../../domain/collections/mandate';
import { useFormat } from '../../../helper/useFormat';
import Amount from '../../components/Amount';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';

const DebitList = ({ debits }: { debits: DirectDebit[] }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Section title={t('collections.debits.title')}>
      {debits.length === 0 ? (
        <Notice message={t('collections.debits.none')} />
      ) : (
        <RowGroup>
          {debits.map(({ id, date, description, amountCents, refusal }) => (
            <ListRow
              key={id}
              icon={refusal ? Ban : Check}
              iconTone={refusal ? 'warning' : 'soft'}
              title={format.day(date, 'medium')}
              subtitle={
                refusal ? t(`collections.debits.${refusal}`) : description
              }
              trailing={
                <Amount
                  cents={refusal ? amountCents : -amountCents}
                  tone={refusal ? 'muted' : 'text'}
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
};

export default DebitList;
