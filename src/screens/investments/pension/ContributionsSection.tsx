import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CONTRIBUTION_SOURCES,
  type PensionFund,
} from '../../../../domain/investments/pension';
import { PALETTE, space } from '../../../theme';
import Amount from '../../components/Amount';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Dot from '../../components/Dot';
import FactRow from '../../components/FactRow';
import Row from '../../components/Row';
import Section from '../../components/Section';
import ShareBar from '../../components/ShareBar';

const COLOURS = {
  memberCents: PALETTE.blue,
  employerCents: PALETTE.teal,
  severanceCents: PALETTE.amber,
};

const ContributionsSection = ({ fund }: { fund: PensionFund }) => {
  const { t } = useTranslation();
  return (
    <Section title={t('investments.pension.contributions')}>
      <Card>
        <ShareBar
          parts={CONTRIBUTION_SOURCES.map(source => ({
            colour: COLOURS[source],
            weight: fund.contributions[source],
          }))}
        />
        {CONTRIBUTION_SOURCES.map(source => (
          <Row key={source} gap={space.sm}>
            <Dot colour={COLOURS[source]} size={10} />
            <View style={styles.source}>
              <FactRow label={t(`investments.pension.sources.${source}`)}>
                <Amount variant="label" cents={fund.contributions[source]} />
              </FactRow>
            </View>
          </Row>
        ))}
        <Divider />
        <FactRow strong label={t('investments.pension.toDate')}>
          <Amount cents={fund.contributionsCents} />
        </FactRow>
        <FactRow strong label={t('investments.pension.return')}>
          <Amount signed cents={fund.balanceCents - fund.contributionsCents} />
        </FactRow>
      </Card>
    </Section>
  );
};

export default ContributionsSection;

const styles = StyleSheet.create({ source: { flex: 1 } });
