import { useTranslation } from 'react-i18next';
import type { Mandate } from '../../../../domain/collections/mandate';
import { useFormat } from '../../../helper/useFormat';
import RepeatArt from '../../../images/RepeatArt';
import { useAppNavigation } from '../../../navigation/routes';
import { CATEGORY_ICONS } from '../../accounts/categoryIcons';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';

const STATUSES = ['active', 'revoked'] as const;

const MandateList = ({ mandates }: { mandates: Mandate[] }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();

  if (mandates.length === 0) {
    return (
      <EmptyState
        illustration={RepeatArt}
        title={t('collections.mandates.empty.title')}
        message={t('collections.mandates.empty.message')}
      />
    );
  }

  return STATUSES.map(status => {
    const members = mandates.filter(mandate => mandate.status === status);
    return (
      members.length > 0 && (
        <Section key={status} title={t(`collections.mandates.${status}.group`)}>
          <RowGroup>
            {members.map(({ id, category, creditor, revokedAt, signedOn }) => (
              <ListRow
                key={id}
                icon={CATEGORY_ICONS[category]}
                iconTone={revokedAt ? 'neutral' : 'accent'}
                title={creditor}
                subtitle={t(`collections.mandates.${status}.since`, {
                  day: format.day(revokedAt ?? signedOn, 'medium'),
                })}
                chevron
                onPress={() =>
                  navigation.navigate('Mandate', { mandateId: id })
                }
              />
            ))}
          </RowGroup>
        </Section>
      )
    );
  });
};

export default MandateList;
