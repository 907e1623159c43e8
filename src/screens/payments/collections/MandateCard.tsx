import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Mandate } from '../../../../domain/collections/mandate';
import { useFormat } from '../../../helper/useFormat';
import { space } from '../../../theme';
import AccountFact from '../../accounts/AccountFact';
import { CATEGORY_ICONS } from '../../accounts/categoryIcons';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import FactRow from '../../components/FactRow';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Text from '../../components/Text';

const MandateCard = ({ mandate }: { mandate: Mandate }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { revokedAt } = mandate;

  return (
    <Card>
      <Row>
        <IconTile
          icon={CATEGORY_ICONS[mandate.category]}
          tone={revokedAt ? 'neutral' : 'accent'}
          size={52}
        />
        <View style={styles.name}>
          <Text variant="title">{mandate.creditor}</Text>
          <Badge
            label={t(`collections.mandates.${mandate.status}.status`)}
            tone={revokedAt ? 'neutral' : 'positive'}
          />
        </View>
      </Row>
      <Divider />
      <AccountFact
        label={t('collections.mandates.account')}
        accountId={mandate.accountId}
      />
      <FactRow
        label={t('collections.mandates.reference')}
        value={mandate.mandateRef}
      />
      <FactRow
        label={t('collections.mandates.creditorId')}
        value={mandate.creditorId}
      />
      <FactRow
        label={t('collections.mandates.active.date')}
        value={format.day(mandate.signedOn)}
      />
      {revokedAt && (
        <FactRow
          label={t('collections.mandates.revoked.date')}
          value={format.day(revokedAt)}
        />
      )}
    </Card>
  );
};

export default MandateCard;

const styles = StyleSheet.create({ name: { flex: 1, gap: space.xs } });
