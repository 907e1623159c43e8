import { useTranslation } from 'react-i18next';
import { romeDay } from '../../../../domain/calendar/days';
import { couponPeriod } from '../../../../domain/investments/coupons';
import {
  HIGHEST_RISK,
  type Instrument,
} from '../../../../domain/investments/instrument';
import { useCopy } from '../../../helper/useCopy';
import { useFormat } from '../../../helper/useFormat';
import { useLanguage } from '../../../i18n/useLanguage';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import FactRow from '../../components/FactRow';
import Section from '../../components/Section';
import Text from '../../components/Text';
import StepScale from '../StepScale';

const AboutSection = ({ instrument }: { instrument: Instrument }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const copy = useCopy();
  const { bond, isin, riskLevel } = instrument;
  const coupon = bond && couponPeriod(bond, romeDay(new Date()));

  return (
    <Section title={t('investments.instrument.about')}>
      <Card>
        <Text>{instrument.description[language]}</Text>
        <Divider />
        <FactRow
          label={t('investments.instrument.isin')}
          value={isin}
          onCopy={() => copy(isin)}
        />
        {bond && (
          <>
            <FactRow
              label={t('investments.instrument.coupon')}
              value={`${format.decimal(bond.couponRate)}%`}
            />
            {coupon && (
              <FactRow
                label={t('investments.instrument.nextCoupon')}
                value={format.day(coupon.to)}
              />
            )}
            <FactRow
              label={t('investments.instrument.maturity')}
              value={format.day(bond.maturityDate)}
            />
            <Text variant="caption" tone="muted">
              {t('investments.instrument.bondQuote')}
            </Text>
          </>
        )}
        <Divider />
        <Text variant="label">
          {t('investments.instrument.risk', {
            level: riskLevel,
            highest: HIGHEST_RISK,
          })}
        </Text>
        <StepScale level={riskLevel} steps={HIGHEST_RISK} />
        <Text variant="caption" tone="muted">
          {t('investments.instrument.warning')}
        </Text>
      </Card>
    </Section>
  );
};

export default AboutSection;
