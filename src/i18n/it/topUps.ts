export const words = {
  title: 'Ricarica telefonica',
  number: 'Numero',
  myNumber: 'Il mio numero',
  operator: 'Operatore',
  others: 'Altri…',
  otherOperators: 'Altri operatori',
  outOfService: 'Fuori servizio',
  cut: 'Taglio',
  last: 'Ultima ricarica a questo numero',
  giveName: 'Dai un nome al numero',
  changeName: 'Cambia nome al numero',
  name: 'Nome',
  nameHint: 'Per esempio «Nonna» o «Tablet».',
  forget: 'Togli dai recenti',
  forgetTitle: 'Togliere {{number}}?',
  forgetMessage: 'Tornerà tra i recenti, senza nome, se lo ricarichi di nuovo.',
};

export const errors = {
  cutNotOffered: 'Scegli uno dei tagli.',
  operatorUnknown: 'Scegli l’operatore di questo numero.',
  operatorOutOfService:
    'In questo momento l’operatore non accetta ricariche. Riprova più tardi.',
};
