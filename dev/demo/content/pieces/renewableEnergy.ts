import type { Piece } from '../piece';

export const renewableEnergy: Piece[] = [
  {
    id: 'village-wind',
    daysAgo: 2,
    category: 'renewableEnergy',
    project: {
      borrower: 'Cooperativa Vento Comune',
      place: 'Roccaventosa, Molise',
      lentCents: 86_000_000,
    },
    title: {
      it: 'Il paese che produce la sua energia',
      en: 'The village that makes its own power',
    },
    summary: {
      it: 'Tre pale sul crinale, 412 proprietari. E con gli utili è tornato lo scuolabus.',
      en: 'Three turbines on the ridge, 412 owners. And the profits brought the school bus back.',
    },
    body: {
      it: `A Roccaventosa il vento è sempre stato un difetto. Strappava i panni dai fili e le tegole dai tetti, e chi se ne andava lo metteva tra i motivi. Quando una società arrivò a chiedere il crinale in affitto per trent’anni, il consiglio comunale stava per dire di sì.

Fu la farmacista, Ada Colavita, a fare i conti sul retro di una ricetta: al paese sarebbero rimasti tre euro ogni cento. Propose di tenerseli tutti.

## Una quota da cinquanta euro

In un inverno la cooperativa ha raccolto 412 soci, compresi molti emigrati in Belgio e in Canada. Il nostro prestito, in quindici anni, ha pagato il resto: tre pale rigenerate, la strada per portarle su e un anno di osservazione dei nibbi, che ha fatto spostare la terza di duecento metri.

> «Prima, quando soffiava forte, non dormivo per il rumore. Adesso non dormo perché guardo il contatore.»

Oggi l’impianto produce quasi il doppio di quanto il paese consuma. Pagata la rata, l’assemblea decide che fare del resto. Il primo anno ha rimesso in strada lo scuolabus. Il secondo ha discusso fino all’una di notte, e poi ha assunto un’infermiera.`,
      en: `In Roccaventosa the wind had always been a nuisance. It tore washing from the lines and tiles from the roofs, and those who left counted it among their reasons. When a company came asking to rent the ridge for thirty years, the council very nearly said yes.

It was the pharmacist, Ada Colavita, who did the sums on the back of a prescription: the village would keep three euros in every hundred. She suggested keeping all of them.

## A fifty-euro share

In one winter the cooperative signed up 412 members, many of them emigrants in Belgium and Canada. Our fifteen-year loan paid for the rest: three refurbished turbines, the road to carry them up, and a year of watching the red kites, which moved the third turbine by two hundred metres.

> “When it blew hard, the noise used to keep me awake. Now I stay awake watching the meter.”

Today the turbines make almost twice what the village uses. Once the instalment is paid, the members decide what to do with the rest. The first year they put the school bus back on the road. The second, they argued until one in the morning, and then hired a nurse.`,
    },
  },
  {
    id: 'school-roof',
    daysAgo: 47,
    category: 'renewableEnergy',
    project: {
      borrower: 'Comunità energetica Mezzodì',
      place: 'Taranto, Puglia',
      lentCents: 19_500_000,
    },
    title: {
      it: 'Il tetto della scuola lavora anche d’estate',
      en: 'The school roof works through the summer',
    },
    summary: {
      it: 'Quando le aule sono vuote, il sole abbassa la bolletta di sessanta famiglie del quartiere.',
      en: 'When the classrooms are empty, the sun lowers the bills of sixty families next door.',
    },
    body: {
      it: `La domanda è uscita da una seconda media, durante l’ora di tecnologia: se i pannelli rendono di più a luglio, e a luglio la scuola è chiusa, a che cosa servono? La professoressa non lo sapeva. Ha dato la ricerca come compito.

La risposta era dall’altra parte della strada, in tre palazzi di case popolari dove d’estate molti tenevano spento il ventilatore per risparmiare.

## Lavatrici a mezzogiorno

Genitori, parrocchia e inquilini hanno fondato una comunità energetica. Con il nostro prestito hanno rifatto la guaina del tetto e posato 280 pannelli. Non avevano immobili da dare in garanzia: abbiamo valutato il progetto, e le persone che si presentavano a ogni riunione.

L’energia vale di più se viene usata mentre è prodotta. Così i ragazzi hanno costruito un semaforo e lo hanno appeso sopra il portone: quando è verde, è ora di fare il bucato.

> «Mia nonna non ha lo smartphone. Però ha il balcone, e il semaforo lo vede benissimo.»

Ogni famiglia risparmia circa 210 euro l’anno. Quella seconda media ora è alle superiori; in quattro hanno scelto elettrotecnica.`,
      en: `The question came from a class of twelve-year-olds: if solar panels do best in July, and in July the school is shut, what are they for? Their teacher did not know. She set it as homework.

The answer was across the road, in three blocks of council flats where many people left the fan off all summer to save money.

## Laundry at noon

Parents, the parish and the tenants founded an energy community. With our loan they resealed the roof and laid 280 panels. They had no property to offer as security, so we looked at the plan, and at the people who turned up to every meeting.

Power is worth more if it is used as it is made. So the pupils built a traffic light and hung it over the school door: when it shows green, it is time to do the washing.

> “My gran hasn’t got a smartphone. She has got a balcony, and she can see the light perfectly well.”

Each family saves about 210 euros a year. That class has moved on to upper school, where four of them chose electrical engineering.`,
    },
  },
];
