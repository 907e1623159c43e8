import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RibaBill } from '../../../../domain/collections/riba';
import InboxArt from '../../../images/InboxArt';
import { useAppNavigation } from '../../../navigation/routes';
import { space } from '../../../theme';
import Amount from '../../components/Amount';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import { KIND_LOOKS } from '../checkout/kindLooks';
import RibaBadge from './RibaBadge';

const RibaList = ({ bills }: { bills: RibaBill[] }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const due = bills.filter(bill => bill.status === 'due');
  const closed = bills.filter(bill => bill.status !== 'due').reverse();

  const group = (title: string, members: RibaBill[]) => (
    <Section title={title}>
      <RowGroup>
        {members.map(bill => (
          <ListRow
            key={bill.id}
            icon={KIND_LOOKS.riba.icon}
            iconTone={bill.status === 'due' ? 'accent' : 'neutral'}
            title={bill.creditor}
            subtitle={bill.description}
            onPress={() => navigation.navigate('RibaBill', { billId: bill.id })}
          >
            <Row
              wrap
              gap={space.xs}
              justify="space-between"
              style={styles.standing}
            >
              <RibaBadge bill={bill} />
              <Amount cents={bill.amountCents} />
            </Row>
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );

  return (
    <>
      {due.length > 0 ? (
        group(t('collections.riba.due'), due)
      ) : (
        <EmptyState
          illustration={InboxArt}
          title={t('collections.riba.empty.title')}
          message={t('collections.riba.empty.message')}
          action={{
            label: t('collections.riba.empty.action'),
            onPress: () => navigation.navigate('ComingUp'),
          }}
        />
      )}
      {closed.length > 0 && group(t('collections.riba.closed'), closed)}
    </>
  );
};

export default RibaList;

const styles = StyleSheet.create({
  standing: { marginTop: space.sm },
});
