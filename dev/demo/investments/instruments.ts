import type { InstrumentTerms } from '../../../domain/investments/instrument';
import { inventIsin } from '../../inventIsin';

export interface DemoInstrument extends InstrumentTerms {
  isin: string;
  /** Three years ago and today, and how much it swings in a day. */
  course: { from: string; to: string; swing: number };
}

const instrument = (
  serial: number,
  terms: Omit<DemoInstrument, 'isin' | 'tradable' | 'bond'> &
    Partial<DemoInstrument>,
): DemoInstrument => ({
  isin: inventIsin(serial),
  tradable: true,
  bond: null,
  ...terms,
});

export const DEMO_INSTRUMENTS = {
  climateFund: instrument(1, {
    instrumentType: 'fund',
    name: 'Fondo Clima Bilanciato',
    riskLevel: 3,
    course: { from: '5.612', to: '6.501', swing: 0.004 },
    description: {
      it: 'Metà azioni e metà obbligazioni di imprese che riducono le proprie emissioni. Esclude combustibili fossili, armi e gioco d’azzardo.',
      en: 'Half shares and half bonds of companies that are cutting their emissions. It leaves out fossil fuels, weapons and gambling.',
    },
  }),
  waterFund: instrument(2, {
    instrumentType: 'fund',
    name: 'Fondo Acqua e Terra',
    riskLevel: 4,
    course: { from: '9.84', to: '12.874', swing: 0.009 },
    description: {
      it: 'Azioni di imprese di tutto il mondo che curano reti idriche, suoli e foreste. Pensato per chi può aspettare almeno sette anni.',
      en: 'Shares of companies around the world that look after water networks, soil and forests. Meant for those who can wait seven years or more.',
    },
  }),
  socialFund: instrument(3, {
    instrumentType: 'fund',
    name: 'Fondo Sociale Prudente',
    riskLevel: 2,
    course: { from: '5.021', to: '5.388', swing: 0.0012 },
    description: {
      it: 'Obbligazioni a breve scadenza che finanziano case popolari, scuole e ospedali in Europa. Il valore oscilla poco.',
      en: 'Short-dated bonds that pay for social housing, schools and hospitals in Europe. Its value moves little.',
    },
  }),
  greenBtp: instrument(4, {
    instrumentType: 'govBond',
    name: 'BTP Green 2035',
    riskLevel: 3,
    bond: { couponRate: '4', couponsPerYear: 2, maturityDate: '2035-04-30' },
    course: { from: '99.12', to: '104.38', swing: 0.0028 },
    description: {
      it: 'Titolo di Stato che finanzia trasporti puliti, efficienza energetica e tutela del territorio. Paga la cedola ogni sei mesi.',
      en: 'A government bond that pays for clean transport, energy efficiency and the care of the land. Its coupon is paid every six months.',
    },
  }),
  shortBtp: instrument(5, {
    instrumentType: 'govBond',
    name: 'BTP Dicembre 2032',
    riskLevel: 2,
    bond: { couponRate: '2.5', couponsPerYear: 2, maturityDate: '2032-12-01' },
    course: { from: '94.7', to: '98.45', swing: 0.002 },
    description: {
      it: 'Titolo di Stato a tasso fisso. Alla scadenza restituisce il valore nominale; prima, il prezzo segue il mercato.',
      en: 'A fixed-rate government bond. It repays its nominal value at maturity; until then its price follows the market.',
    },
  }),
  bankBond: instrument(6, {
    instrumentType: 'bankBond',
    name: 'Limpida Social 2033',
    riskLevel: 3,
    bond: { couponRate: '3.1', couponsPerYear: 1, maturityDate: '2033-06-15' },
    course: { from: '100', to: '99.62', swing: 0.0012 },
    description: {
      it: 'Obbligazione della banca. Quanto raccoglie diventa credito per cooperative sociali e comunità energetiche.',
      en: 'The bank’s own bond. What it raises is lent to social cooperatives and energy communities.',
    },
  }),
  bankShare: instrument(7, {
    instrumentType: 'bankShare',
    name: 'Azioni Limpida',
    riskLevel: 5,
    course: { from: '57.5', to: '63.25', swing: 0.003 },
    description: {
      it: 'Con le azioni entri nel capitale della banca e voti in assemblea: una persona, un voto. Per venderle serve un compratore, e può volerci tempo.',
      en: 'Shares make you an owner of the bank, with a vote at its meeting: one person, one vote. Selling them needs a buyer, which can take time.',
    },
  }),
};
