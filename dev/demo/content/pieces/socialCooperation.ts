import type { Piece } from '../piece';

export const socialCooperation: Piece[] = [
  {
    id: 'second-rising',
    daysAgo: 6,
    category: 'socialCooperation',
    project: {
      borrower: 'Cooperativa Seconda Lievitazione',
      place: 'Torino, Piemonte',
      lentCents: 14_000_000,
    },
    title: {
      it: 'Il forno delle seconde occasioni',
      en: 'The bakery of second chances',
    },
    summary: {
      it: 'Hanno imparato a fare il pane in carcere. Fuori mancava solo qualcuno che li assumesse.',
      en: 'They learned to bake in prison. Outside, all they lacked was someone to hire them.',
    },
    body: {
      it: `Per nove anni Marta Bellone ha insegnato panificazione in carcere, e per nove anni ha visto la stessa scena: l’allievo migliore usciva con l’attestato in tasca, faceva venti colloqui e al ventunesimo smetteva di rispondere al telefono. Alcuni li ritrovava al corso.

Allora ha smesso di cercare un fornaio disposto ad assumerli, e ha cercato un negozio sfitto.

## Si comincia alle tre

Il nostro prestito ha pagato il forno, l’impastatrice e sei mesi di stipendi. Abbiamo fatto partire le rate dopo un anno, il tempo che serve a un quartiere per cambiare panettiere. Il laboratorio dà sulla strada, dietro un vetro: lo hanno voluto i dipendenti, stanchi di stare dove nessuno li vede.

> «La prima busta paga l’ho portata a mia figlia. Non i soldi: proprio il foglio.»

Oggi ci lavorano undici persone, e ogni mattina tre biciclette consegnano a quattordici mense. Delle ventitré passate di qui, ventuno hanno ancora un lavoro. Delle altre due Marta tiene il grembiule appeso, perché non si sa mai.`,
      en: `For nine years Marta Bellone taught baking in prison, and for nine years she watched the same thing happen. Her best pupil would leave with a certificate, go to twenty interviews, and before the twenty-first stop answering the phone. Some she met again in class.

So she gave up looking for a baker willing to hire them, and looked for an empty shop instead.

## Work starts at three

Our loan paid for the oven, the mixer and six months of wages. We began the instalments after a year, which is how long a neighbourhood takes to change its baker. The workroom faces the street from behind glass. The staff asked for that, having had enough of being where nobody could see them.

> “I took my first payslip to my daughter. Not the money: the actual piece of paper.”

Eleven people work there now, and every morning three bicycles deliver to fourteen canteens. Of the twenty-three who have passed through, twenty-one still have a job. Marta keeps the other two aprons on their hooks, because you never know.`,
    },
  },
  {
    id: 'own-keys',
    daysAgo: 55,
    category: 'socialCooperation',
    project: {
      borrower: 'Cooperativa Pianerottolo',
      place: 'Cesena, Emilia-Romagna',
      lentCents: 62_000_000,
    },
    title: {
      it: 'Le chiavi di casa, a quarant’anni',
      en: 'His own front-door keys, at forty',
    },
    summary: {
      it: 'Una vecchia pensione è diventata la casa di otto adulti con disabilità e di sei studenti.',
      en: 'An old guest house is now home to eight disabled adults and six students.',
    },
    body: {
      it: `I genitori di Davide avevano una domanda che non dicevano mai a tavola: e dopo di noi? Quando hanno scoperto che altre sette famiglie non la dicevano allo stesso modo, hanno deciso di rispondere finché erano in tempo per vedere come andava.

La pensione Miramonti era chiusa da dodici anni. Con un mutuo ventennale la cooperativa l’ha comprata e ne ha ricavato sette appartamenti, un ascensore e una cucina abbastanza grande per tutti.

## Vicini, non volontari

Sei stanze vanno a studenti, che pagano metà affitto. In cambio non fanno assistenza, per quella ci sono gli educatori: fanno i vicini. Prestano il sale, cenano insieme il giovedì, si accorgono se una tapparella resta giù.

> «Mia madre adesso deve suonare il campanello. Io a volte la faccio aspettare un po’.»

Davide ha imparato a prendere l’autobus per il vivaio dove lavora e a cucinare quattro piatti, tre dei quali con il tonno. I suoi genitori, lo scorso maggio, hanno fatto il primo viaggio da soli dopo quarant’anni. Hanno telefonato ogni sera. Due volte lui non ha risposto: era fuori.`,
      en: `Davide’s parents had a question that they never asked at the table: what happens after us? When they found seven other families not asking it in just the same way, they decided to answer it while they were still there to see how it went.

The Miramonti guest house had been shut for twelve years. With a twenty-year mortgage the cooperative bought it and made seven flats, a lift, and a kitchen big enough for everyone.

## Neighbours, not volunteers

Six rooms go to students, who pay half rent. They are not carers; there are trained staff for that. They are neighbours. They lend salt, come to dinner on Thursdays, and notice when a blind stays down.

> “My mother has to ring the bell now. Sometimes I make her wait a bit.”

Davide has learned to take the bus to the plant nursery where he works, and to cook four dishes, three of them with tuna. Last May his parents took their first trip alone in forty years. They rang every evening. Twice he did not pick up: he was out.`,
    },
  },
];
