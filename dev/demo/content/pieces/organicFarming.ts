import type { Piece } from '../piece';

export const organicFarming: Piece[] = [
  {
    id: 'tall-wheat',
    daysAgo: 11,
    category: 'organicFarming',
    project: {
      borrower: 'Consorzio Spiga Alta',
      place: 'Madonie, Sicilia',
      lentCents: 31_000_000,
    },
    title: {
      it: 'Il grano alto è tornato in collina',
      en: 'Tall wheat is back on the hills',
    },
    summary: {
      it: 'Diciannove aziende, un mulino in comune e un prezzo deciso prima della semina.',
      en: 'Nineteen farms, one shared mill, and a price agreed before the sowing.',
    },
    body: {
      it: `L’anno in cui un quintale di grano valeva meno di una cena in pizzeria, Rosalia Ferrante non ha mietuto. Ha lasciato entrare le pecore del vicino ed è salita in soffitta, dove suo nonno conservava in una damigiana i semi di un grano alto quanto lei.

Quelle varietà rendono la metà. Ma fanno ombra alle erbacce, quindi non chiedono diserbanti, e hanno radici abbastanza lunghe per un giugno senza pioggia.

## Vendere farina, non grano

Perché i conti tornassero bisognava macinare in proprio. Diciannove aziende si sono messe insieme, e con il nostro prestito hanno comprato due macine a pietra e quattro silos. La rata è una sola all’anno, in ottobre, quando il raccolto è stato venduto.

> «Il prezzo lo decidiamo a novembre, seduti in cerchio. Prima lo scoprivo a luglio, dalla radio.»

Gli ettari coltivati in biologico erano quaranta e ora sono trecentodieci, in rotazione con ceci e sulla. In primavera la sulla fiorisce e tinge di rosso le colline: sono arrivati due apicoltori, che nessuno aveva messo nel piano aziendale.`,
      en: `The year a hundred kilos of wheat fetched less than dinner at a pizzeria, Rosalia Ferrante did not harvest. She let her neighbour’s sheep in and climbed to the attic, where her grandfather had kept a demijohn of seed from a wheat as tall as she was.

Those old varieties yield half as much. But they shade out the weeds, so they need no herbicide, and their roots are long enough for a June without rain.

## Selling flour, not grain

For the sums to work, the farmers had to do their own milling. Nineteen of them joined forces, and with our loan bought two stone mills and four silos. There is one instalment a year, in October, when the harvest has been sold.

> “We set the price in November, sitting in a circle. I used to find it out in July, from the radio.”

Forty organic hectares have become three hundred and ten, in rotation with chickpeas and sulla clover. In spring the clover turns the hills red. Two beekeepers have arrived, whom nobody had put in the business plan.`,
    },
  },
  {
    id: 'fair-oranges',
    daysAgo: 63,
    category: 'organicFarming',
    project: {
      borrower: 'Cooperativa Zagara Chiara',
      place: 'Piana di Sibari, Calabria',
      lentCents: 24_000_000,
    },
    title: {
      it: 'Arance raccolte con un contratto',
      en: 'Oranges picked with a contract',
    },
    summary: {
      it: 'In un agrumeto abbandonato, chi raccoglie ha una busta paga, una casa e diritto di voto.',
      en: 'In an abandoned grove, the pickers have a payslip, a home and a vote.',
    },
    body: {
      it: `Moussa Diarra ha raccolto arance per sei inverni, a un euro la cassetta, meno cinque al giorno per il furgone. Sa potare, innestare e riconoscere una pianta malata dal colore di una foglia. Nessuno gliel’aveva mai chiesto.

Glielo ha chiesto un’agronoma, Teresa Lo Prete, davanti a ventidue ettari invasi dai rovi che il Comune dava in affitto. Hanno fondato la cooperativa in nove, con cinque passaporti diversi.

## Tre anni di attesa

Per passare al biologico un frutteto impiega tre anni, durante i quali ha già i costi nuovi e ancora i prezzi vecchi. Il nostro prestito ha coperto quell’intervallo, l’irrigazione a goccia e il restauro del casale, dove ora abitano gli stagionali.

> «Su ogni cassetta scriviamo quanto va a chi raccoglie. Chi non lo scrive, di solito, ha un motivo.»

Le arance partono ogni martedì per centoquaranta gruppi d’acquisto, che le ordinano in settembre. Nella stagione lavorano trentuno persone, tutte in regola. Moussa è vicepresidente e risponde delle potature. Il furgone c’è ancora, ma è gratis.`,
      en: `Moussa Diarra picked oranges for six winters at one euro a crate, less five a day for the van. He can prune, graft, and tell a sick tree from the colour of one leaf. Nobody had ever asked him.

An agronomist, Teresa Lo Prete, finally did, as they stood before twenty-two hectares of brambles that the council was offering to let. Nine people founded the cooperative, with five different passports between them.

## Three years of waiting

An orchard takes three years to turn organic, during which it has the new costs and still gets the old prices. Our loan covered that gap, the drip irrigation, and the repair of the farmhouse where the seasonal workers now live.

> “On every crate we print how much goes to the picker. People who don’t usually have a reason.”

The oranges leave every Tuesday for a hundred and forty buying groups, who order them in September. Thirty-one people work the season, all on proper contracts. Moussa is vice-chair and in charge of pruning. There is still a van, but it is free.`,
    },
  },
];
