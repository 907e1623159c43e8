import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMobileNumber } from '../../../../domain/identifiers/mobileNumber';
import {
  NUMBER_NAME_MAX_LENGTH,
  type RecentNumber,
} from '../../../../domain/topUps/api';
import type { Operator } from '../../../../domain/topUps/operator';
import { useFormat } from '../../../helper/useFormat';
import {
  useForgetNumberMutation,
  useNameNumberMutation,
} from '../../../store/api/topUps';
import Amount from '../../components/Amount';
import ListRow from '../../components/ListRow';
import NameSheet from '../../components/NameSheet';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';

interface Props {
  recent: RecentNumber;
  operator: Operator | undefined;
}

const LastTopUp = ({ recent, operator }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [nameNumber] = useNameNumberMutation();
  const [forgetNumber] = useForgetNumberMutation();
  const [naming, setNaming] = useState(false);
  const params = { id: recent.id };
  const number = formatMobileNumber(recent.phone);
  if (!operator) return null;

  return (
    <Section title={t('topUps.last')}>
      <RowGroup>
        <ListRow
          icon={History}
          title={operator.name}
          subtitle={format.relativeDay(recent.toppedUpAt, 'long')}
          trailing={<Amount cents={recent.amountCents} alwaysShown />}
        />
        <ListRow
          icon={Pencil}
          iconTone="soft"
          title={t(recent.name ? 'topUps.changeName' : 'topUps.giveName')}
          onPress={() => setNaming(true)}
          chevron
        />
      </RowGroup>
      {naming && (
        <NameSheet
          title={number}
          label={t('topUps.name')}
          hint={t('topUps.nameHint')}
          name={recent.name ?? ''}
          maxLength={NUMBER_NAME_MAX_LENGTH}
          removal={{
            label: t('topUps.forget'),
            question: t('topUps.forgetTitle', { number }),
            consequence: t('topUps.forgetMessage'),
          }}
          onRename={name =>
            nameNumber({ params, body: { name: name || null } })
          }
          onRemove={() => forgetNumber({ params })}
          onClose={() => setNaming(false)}
        />
      )}
    </Section>
  );
};

export default LastTopUp;
