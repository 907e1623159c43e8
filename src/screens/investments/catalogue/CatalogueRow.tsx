import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  HIGHEST_RISK,
  type Instrument,
} from '../../../../domain/investments/instrument';
import { space } from '../../../theme';
import GroupedRow from '../../components/GroupedRow';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { TYPE_LOOKS } from '../typeLooks';
import { useInvestmentFormat } from '../useInvestmentFormat';

interface Props {
  instrument: Instrument;
  first: boolean;
  last: boolean;
}

/** An instrument as a slice of its type's card. The first carries the type's heading. */
const CatalogueRow = ({ instrument, first, last }: Props) => {
  const { t } = useTranslation();
  const format = useInvestmentFormat();
  const navigation = useNavigation();
  const { isin, name, instrumentType: type, riskLevel, lastPrice } = instrument;
  return (
    <View style={[styles.slice, last && styles.last]}>
      {first && <Section title={t(`investments.types.${type}`)} />}
      <GroupedRow first={first} last={last}>
        <ListRow
          leading={<IconTile {...TYPE_LOOKS[type]} />}
          title={name}
          subtitle={t('investments.instrument.risk', {
            level: riskLevel,
            highest: HIGHEST_RISK,
          })}
          trailing={
            <Text variant="strong">{format.price(type, lastPrice)}</Text>
          }
          onPress={() => navigation.navigate('Instrument', { isin })}
        />
      </GroupedRow>
    </View>
  );
};

export default CatalogueRow;

const styles = StyleSheet.create({
  slice: { gap: space.md },
  last: { paddingBottom: space.md },
});
