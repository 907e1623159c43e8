export const words = {
  greeting: {
    morning: 'Buongiorno, {{name}}',
    afternoon: 'Buon pomeriggio, {{name}}',
    evening: 'Buonasera, {{name}}',
  },
  hideAmounts: 'Nascondi gli importi',
  showAmounts: 'Mostra gli importi',
  settings: 'Impostazioni',
  shortcuts: {
    instant: 'Istantaneo',
    topUp: 'Ricarica',
    scan: 'Inquadra',
    receive: 'Ricevi',
  },
  latest: 'Ultimi movimenti',
  allMovements: 'Tutti i movimenti',
  allHidden: 'Tutti i tuoi conti sono nascosti',
  allHiddenHint: 'Scegli quali mostrare qui e quando fai un pagamento.',
};

export const errors = {};
