import type { Piece } from '../piece';

export const culture: Piece[] = [
  {
    id: 'audience-theatre',
    daysAgo: 17,
    category: 'culture',
    project: {
      borrower: 'Cooperativa Chi è di Scena',
      place: 'Colle Sereno, Marche',
      lentCents: 27_500_000,
    },
    title: {
      it: 'Il teatro comprato dal suo pubblico',
      en: 'The theatre bought by its audience',
    },
    summary: {
      it: 'Doveva diventare un garage. Centottanta spettatori hanno garantito una poltrona a testa.',
      en: 'It was to become a car park. A hundred and eighty theatregoers each guaranteed one seat.',
    },
    body: {
      it: `Sul Teatro Aurora il cartello «vendesi» era lì da tanto che lo si usava per darsi appuntamento. Poi arrivò un’offerta vera, per farne ventidue posti auto, e il paese scoprì di tenerci.

La filodrammatica aveva in cassa 3.400 euro e un baule di costumi. Come garanzia per un mutuo, non bastavano.

## Una poltrona a testa

Abbiamo diviso il rischio per il numero delle poltrone. Centottanta persone hanno firmato ciascuna per poco più di millecinquecento euro: non un versamento, ma la promessa di esserci se le cose fossero andate male. Le firme sono state raccolte in un sabato, sul palco, con la fila che arrivava in piazza.

> «Quando in platea ci sono i tuoi garanti, la parte la studi meglio.»

Il teatro ha riaperto con il tetto nuovo e il sipario vecchio, rammendato da sei sarte in pensione. È aperto duecentodieci sere l’anno, tra prosa, cinema e saggi della banda, e dà lavoro a quattro persone. Nessuno dei garanti ha dovuto pagare un euro. In compenso, guai a sedersi al loro posto.`,
      en: `The “for sale” sign had hung on the Teatro Aurora so long that people arranged to meet under it. Then a real offer came, to turn it into twenty-two parking spaces, and the town found that it cared.

The amateur dramatic society had 3,400 euros and a trunk of costumes. As security for a mortgage, that was not enough.

## One seat each

We divided the risk by the number of seats. A hundred and eighty people each signed for a little over fifteen hundred euros: not a payment, but a promise to be there if things went wrong. The signatures were collected on stage one Saturday, with the queue reaching the square.

> “When the audience is made of your guarantors, you learn your lines.”

The theatre reopened with a new roof and the old curtain, mended by six retired seamstresses. It is open two hundred and ten nights a year, for plays, films and the town band, and employs four people. No guarantor has had to pay a euro. But heaven help you if you sit in their seat.`,
    },
  },
  {
    id: 'book-van',
    daysAgo: 74,
    category: 'culture',
    project: {
      borrower: 'Associazione Tornanti',
      place: 'Barbagia, Sardegna',
      lentCents: 5_800_000,
    },
    title: {
      it: 'La biblioteca che arriva il mercoledì',
      en: 'The library that comes on Wednesdays',
    },
    summary: {
      it: 'Duemila libri su un furgone elettrico, per quattordici paesi senza una libreria.',
      en: 'Two thousand books in an electric van, for fourteen villages with no bookshop.',
    },
    body: {
      it: `Grazia Murru ha cominciato con una cassetta della frutta nel bagagliaio. Faceva supplenze in quattro scuole di montagna e prestava i suoi romanzi agli alunni. Poi hanno iniziato a chiederglieli le madri. Quando hanno ceduto le sospensioni, ha capito che era diventato un servizio.

È uno dei prestiti più piccoli che abbiamo fatto quest’anno: un furgone elettrico, scaffali inclinati perché i libri reggano ai tornanti, una pedana per le carrozzine e una tenda a righe.

## Cinquanta minuti per piazza

I quattordici Comuni pagano una quota ciascuno, che copre la rata e due stipendi, e offrono la presa per la ricarica. A ogni fermata si prendono libri, si stampano documenti, si prenotano visite mediche. Soprattutto, si chiacchiera.

> «Un pastore mi ha chiesto qualcosa di lungo, per l’estate. Gli ho dato Guerra e pace. A settembre mi ha detto: altro, di questo qui?»

Nel primo anno i prestiti sono stati 11.300, in una zona di novemila abitanti. I libri non restituiti sono diciassette. Come banca, è un tasso di insolvenza che guardiamo con invidia.`,
      en: `Grazia Murru began with a fruit crate in the boot of her car. She was a supply teacher in four mountain schools, and lent her own novels to the pupils. Then their mothers started asking. When the suspension gave way, she realised that it had become a service.

It is one of the smallest loans we made this year: an electric van, shelves tilted so that the books survive the hairpins, a wheelchair ramp and a striped awning.

## Fifty minutes in each square

The fourteen councils each pay a share, which covers the instalment and two salaries, and offer a socket for charging. At every stop people borrow books, print documents and make doctors’ appointments. Mostly, they talk.

> “A shepherd asked me for something long, for the summer. I gave him War and Peace. In September he said: anything else by this fellow?”

In its first year the van made 11,300 loans, in an area of nine thousand people. Seventeen books did not come back. As a bank, we look on that default rate with envy.`,
    },
  },
];
