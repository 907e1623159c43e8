export const productPages = {
  currentAccount: {
    tagline: 'Il conto di ogni giorno, alla luce del sole',
    pitch:
      'Stipendio, bollette e bonifici in una banca che ti dice sempre dove va il tuo denaro.',
    highlight: 'Da {{fee}} al mese',
    first: {
      title: 'Bonifici istantanei gratuiti',
      detail: 'Arrivano in pochi secondi, anche nei festivi',
    },
    second: {
      title: 'Paghi tutto dall’app',
      detail: 'F24, bollettini, bollo auto e ricariche',
    },
    third: {
      title: 'Un saldo che fa del bene',
      detail: 'Finanzia cooperazione, ambiente e cultura',
    },
    conditions: 'Canone',
    start: 'Scegli il tuo piano',
    approved: 'Il tuo nuovo conto è aperto e pronto all’uso.',
  },
  timeDeposit: {
    tagline: 'I tuoi risparmi crescono, e fanno crescere',
    pitch:
      'Metti da parte una somma per il tempo che scegli. Intanto finanzia progetti sociali e ambientali.',
    highlight: 'Fino {{rate, al}} annuo lordo',
    first: {
      title: 'Tasso fisso',
      detail: 'Sai da subito quanto riceverai, al centesimo',
    },
    second: {
      title: 'Nessun rinnovo a sorpresa',
      detail: 'Alla scadenza torna tutto sul tuo conto',
    },
    third: {
      title: 'Zero spese',
      detail: 'Apertura, gestione e chiusura sono gratuite',
    },
    conditions: 'Tassi e importi',
    start: 'Calcola il rendimento',
    approved:
      'Il deposito è attivo. Alla scadenza torna sul tuo conto con gli interessi.',
  },
  creditCard: {
    tagline: 'Spendi oggi, paghi il mese prossimo',
    pitch:
      'Una carta a saldo per la spesa e per i viaggi, senza rate nascoste e senza debiti che crescono.',
    highlight: 'Da {{fee}} all’anno',
    first: {
      title: 'Nessun interesse',
      detail: 'Un solo addebito, il 15 del mese successivo',
    },
    second: {
      title: 'Il plafond lo scegli tu',
      detail: 'Un limite mensile adatto alle tue abitudini',
    },
    third: {
      title: 'In Italia e all’estero',
      detail: 'Nei negozi, online e per il contante',
    },
    conditions: 'Quota annua',
    start: 'Richiedi la carta',
    approved: 'Riceverai la carta e il PIN per posta, in due buste separate.',
  },
  personalLoan: {
    tagline: 'Diamo credito ai tuoi progetti',
    pitch:
      'I pannelli sul tetto, un corso di studi, una bici nuova. Scegli importo e durata e vedi subito ogni costo.',
    first: {
      title: 'Rata fissa',
      detail: 'Il tasso non cambia per tutta la durata',
    },
    second: {
      title: 'Subito sul tuo conto',
      detail: 'Ricevi la somma appena approviamo',
    },
    third: {
      title: 'Estingui quando vuoi',
      detail: 'In filiale, senza alcuna penale',
    },
    conditions: 'Esempio rappresentativo',
    start: 'Calcola la rata',
    approved: 'Il prestito è stato accreditato sul tuo conto.',
  },
};
