import type { Piece } from '../piece';

export const internationalCooperation: Piece[] = [
  {
    id: 'solar-well',
    daysAgo: 24,
    category: 'internationalCooperation',
    project: {
      borrower: 'Associazione Ponte d’Acqua',
      place: 'Kaffrine, Senegal',
      lentCents: 12_000_000,
    },
    title: {
      it: 'Tre ore in più ogni giorno',
      en: 'Three more hours in every day',
    },
    summary: {
      it: 'Sei pompe solari hanno accorciato la strada per l’acqua. A ripararle sono le donne dei villaggi.',
      en: 'Six solar pumps have shortened the walk for water. The village women keep them running.',
    },
    body: {
      it: `Nel villaggio di Awa Ndiaye una pompa c’era già, con la targa del donatore ancora lucida. Si era fermata al secondo anno per una guarnizione da pochi euro, che nessuno sapeva dove comprare. Le donne avevano ripreso a camminare: tre ore al giorno, venti litri per volta.

Per questo il nuovo progetto è partito dalla cassetta degli attrezzi. Prima di scavare, dodici donne hanno imparato a smontare e rimontare ogni pezzo.

## A che cosa serve una banca

L’opera era pagata da un bando europeo, che però rimborsa a lavori finiti. Una piccola associazione non può anticipare diciotto mesi di spese: lo abbiamo fatto noi, e il prestito si chiude con l’arrivo del contributo.

> «Ogni secchio costa una moneta, e la moneta resta nella nostra cassa. Quando la pompa si rompe non scriviamo a nessuno.»

Oggi sei pompe servono quattromila persone. Il guasto più lungo è durato un giorno e mezzo. Intorno ai serbatoi sono nati orti di cipolle e ibisco, e alla prima ora di scuola, per la prima volta, le bambine sono tante quanti i bambini.`,
      en: `Awa Ndiaye’s village already had a pump, with the donor’s plaque still shining. It had stopped in its second year for want of a washer worth a few euros, which nobody knew where to buy. The women had gone back to walking: three hours a day, twenty litres at a time.

That is why the new project began with the toolbox. Before anything was dug, twelve women learned to take every part to pieces and put it back.

## What a bank is for

A European grant was paying for the work, but it pays only when the work is done. A small charity cannot carry eighteen months of costs. We did, and the loan ends when the grant arrives.

> “Each bucket costs a coin, and the coin stays in our own cash box. When the pump breaks, we write to nobody.”

Six pumps now serve four thousand people. The longest breakdown lasted a day and a half. Gardens of onions and hibiscus have grown up around the tanks, and at the first lesson of the morning there are, at last, as many girls as boys.`,
    },
  },
  {
    id: 'coffee-in-advance',
    daysAgo: 82,
    category: 'internationalCooperation',
    project: {
      borrower: 'Torrefazione Altura Equa',
      place: 'Huehuetenango, Guatemala',
      lentCents: 38_000_000,
    },
    title: {
      it: 'Il caffè pagato prima del raccolto',
      en: 'Coffee paid for before the harvest',
    },
    summary: {
      it: 'Un anticipo a luglio libera 340 famiglie da chi comprava il loro raccolto a metà prezzo.',
      en: 'An advance in July frees 340 families from the men who bought their crop at half price.',
    },
    body: {
      it: `Chi coltiva caffè incassa una volta l’anno, e a luglio i soldi sono finiti. È allora che sugli altipiani arrivano i fuoristrada degli intermediari: contanti subito, in cambio del raccolto di gennaio a metà del suo valore.

Un prezzo equo serve a poco, se arriva sei mesi dopo che hai dovuto vendere. Lo ha capito una torrefazione cooperativa di Trieste, l’anno in cui i suoi fornitori si sono presentati con i sacchi mezzi vuoti.

## Il tempo è la metà del prezzo

Con la nostra linea di credito la torrefazione paga il sessanta per cento del caffè quando è ancora verde sulla pianta. Ci restituisce il denaro l’anno dopo, man mano che vende i pacchetti. Poi si ricomincia.

> «Il fuoristrada passa ancora. Gli offriamo un caffè, e riparte.»

Senza quella fretta, le famiglie raccolgono solo le ciliegie mature e il caffè è migliorato tanto da spuntare un prezzo più alto. Con la differenza hanno piantato novemila alberi da ombra, che proteggono le piante da estati sempre più calde.`,
      en: `Coffee growers are paid once a year, and by July the money has run out. That is when the middlemen’s pickups climb to the highlands: cash today, in return for January’s crop at half its worth.

A fair price is of little use if it comes six months after you had to sell. A cooperative roastery in Trieste learned this the year that its suppliers turned up with their sacks half empty.

## Timing is half the price

With our line of credit, the roastery pays for sixty per cent of the coffee while it is still green on the bush. It pays us back the following year, as the packets sell. Then it all starts again.

> “The pickup still comes by. We give him a cup of coffee, and off he goes.”

With no need to hurry, the families pick only the ripe cherries, and the coffee has improved enough to earn a higher price. With the difference they have planted nine thousand shade trees, to shelter the bushes from ever hotter summers.`,
    },
  },
];
