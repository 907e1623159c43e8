import { useTranslation } from 'react-i18next';
import {
  CONTRIBUTION_SOURCES,
  type PensionFund,
} from '../../../../domain/investments/pension';
import { PALETTE } from '../../../theme';
import Amount from '../../components/Amount';
import Breakdown from '../../components/Breakdown';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import FactRow from '../../components/FactRow';
import Section from '../../components/Section';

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
        <Breakdown
          parts={CONTRIBUTION_SOURCES.map(source => ({
            label: t(`investments.pension.sources.${source}`),
            cents: fund.contributions[source],
            colour: COLOURS[source],
          }))}
        />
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
