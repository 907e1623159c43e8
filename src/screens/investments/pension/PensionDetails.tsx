import { useTranslation } from 'react-i18next';
import {
  PENSION_LINES,
  type PensionFund,
} from '../../../../domain/investments/pension';
import { useFormat } from '../../../helper/useFormat';
import Amount from '../../components/Amount';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import FactRow from '../../components/FactRow';
import Section from '../../components/Section';
import Text from '../../components/Text';
import HistoryChart from '../HistoryChart';
import StepScale from '../StepScale';
import ContributionsSection from './ContributionsSection';

const balanceOf = (valuation: PensionFund['history'][number]) =>
  valuation.balanceCents;

const PensionDetails = ({ fund }: { fund: PensionFund }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <>
      <Card>
        <HistoryChart
          label={t('investments.pension.history')}
          points={fund.history}
          valueOf={balanceOf}
          write={({ balanceCents }) => format.privateSpokenMoney(balanceCents)}
          readOut={({ day, balanceCents }) => (
            <FactRow label={format.day(day)}>
              <Amount cents={balanceCents} />
            </FactRow>
          )}
        />
      </Card>
      <ContributionsSection fund={fund} />
      <Section title={t('investments.pension.line')}>
        <Card>
          <Text variant="strong">
            {t(`investments.pension.lines.${fund.line}`)}
          </Text>
          <StepScale
            level={PENSION_LINES.indexOf(fund.line) + 1}
            steps={PENSION_LINES.length}
          />
          <Text variant="small" tone="muted">
            {t(`investments.pension.lineNotes.${fund.line}`)}
          </Text>
          <Divider />
          <FactRow
            label={t('investments.pension.memberSince')}
            value={format.day(fund.joinedOn)}
          />
        </Card>
      </Section>
    </>
  );
};

export default PensionDetails;
