import type { Bilingual } from '../../../domain/language';

export interface Passage {
  title: Bilingual;
  text: Bilingual;
}

export const BANK: Passage = {
  title: { it: 'Informazioni sulla Banca', en: 'About the Bank' },
  text: {
    it: 'Limpida (la «Banca») è una banca interamente dedicata alla finanza etica. Impiega il risparmio raccolto per finanziare cooperazione sociale e internazionale, ambiente, cultura, energie rinnovabili e agricoltura biologica. Il prodotto è offerto a distanza, tramite l’app.',
    en: 'Limpida (the “Bank”) is devoted entirely to ethical finance. It lends its customers’ savings to social and international cooperation, the environment, culture, renewable energy and organic farming. This product is offered at a distance, through the app.',
  },
};

export const COMPLAINTS: Passage = {
  title: { it: 'Reclami e controversie', en: 'Complaints and disputes' },
  text: {
    it: 'Il Cliente può presentare un reclamo scritto presso qualsiasi filiale. La Banca risponde entro 60 giorni, o entro 15 giornate operative per i servizi di pagamento. Se non è soddisfatto o non ha ricevuto risposta, prima di ricorrere al giudice il Cliente può rivolgersi all’Arbitro Bancario Finanziario (ABF).',
    en: 'The Customer may complain in writing at any branch. The Bank answers within 60 days, or within 15 working days for payment services. A Customer who is not satisfied, or has had no answer, may turn to the Arbitro Bancario Finanziario (ABF) before going to court.',
  },
};

export const DEPOSIT_GUARANTEE: Passage = {
  title: { it: 'Tutela dei depositi', en: 'Deposit protection' },
  text: {
    it: 'Il rischio principale è che la Banca non sia in grado di rimborsare, in tutto o in parte, il saldo. Per questo i depositi sono coperti dal sistema di garanzia previsto dalla legge, fino a 100.000 € per depositante, sommando tutti i suoi conti presso la Banca.',
    en: 'The main risk is that the Bank may be unable to repay all or part of the balance. Deposits are therefore covered by the statutory guarantee scheme up to €100,000 for each depositor, counting all of their accounts with the Bank together.',
  },
};

export const CHANGES: Passage = {
  title: { it: 'Modifica delle condizioni', en: 'Changes to the terms' },
  text: {
    it: 'La Banca può proporre modifiche, per giustificato motivo, con un preavviso scritto di almeno due mesi. Entro quel termine il Cliente può recedere senza spese, alle condizioni precedenti.',
    en: 'The Bank may propose changes, for a justified reason, with at least two months’ written notice. Until then the Customer may end the agreement at no cost, on the earlier terms.',
  },
};

export const GENERAL_CLAUSES: Passage[] = [
  {
    title: {
      it: 'Firma e conclusione del contratto',
      en: 'Signing and conclusion',
    },
    text: {
      it: 'Il Cliente firma elettronicamente, con un codice monouso legato a questo contratto e ai documenti precontrattuali, che dichiara di avere ricevuto. Il contratto è concluso quando Limpida (la «Banca») comunica nell’app di avere approvato la richiesta. La copia firmata resta disponibile nell’app.',
      en: 'The Customer signs electronically, with a one-time code bound to this agreement and to the pre-contract documents, which they confirm having received. The agreement is concluded when Limpida (the “Bank”) shows in the app that it has approved the application. The signed copy remains available in the app.',
    },
  },
  {
    title: { it: 'Diritto di ripensamento', en: 'Right of withdrawal' },
    text: {
      it: 'Entro 14 giorni dalla conclusione il Cliente può recedere senza penali e senza indicarne il motivo, con una comunicazione scritta a qualsiasi filiale. Entro i 30 giorni successivi ciascuna parte restituisce quanto ha ricevuto.',
      en: 'Within 14 days of conclusion the Customer may withdraw, with no penalty and no reason given, by writing to any branch. Within the next 30 days each party returns what it has received.',
    },
  },
  {
    title: { it: 'Dati personali', en: 'Personal data' },
    text: {
      it: 'La Banca, titolare del trattamento, usa i dati del Cliente per valutare la richiesta, eseguire il contratto e adempiere agli obblighi di legge, compresi quelli antiriciclaggio. Il Cliente può esercitare in ogni momento i diritti previsti dal Regolamento (UE) 2016/679.',
      en: 'The Bank, as controller, uses the Customer’s data to assess the application, perform the agreement and meet its legal duties, including those against money laundering. The Customer may at any time exercise their rights under Regulation (EU) 2016/679.',
    },
  },
  COMPLAINTS,
  {
    title: { it: 'Legge applicabile e foro', en: 'Law and jurisdiction' },
    text: {
      it: 'Il contratto è regolato dalla legge italiana. È competente il giudice del luogo in cui il Cliente ha la residenza o il domicilio.',
      en: 'Italian law governs this agreement. The court of the place where the Customer lives has jurisdiction.',
    },
  },
];
