import type { Piece } from '../piece';

export const ethicalFinance: Piece[] = [
  {
    id: 'money-at-night',
    daysAgo: 4,
    category: 'ethicalFinance',
    project: null,
    title: {
      it: 'Che cosa fa il tuo denaro mentre dormi',
      en: 'What your money does while you sleep',
    },
    summary: {
      it: 'Il saldo sembra fermo, ma non lo è mai. Una breve guida al mestiere di una banca.',
      en: 'Your balance looks still, but it never is. A short guide to what a bank does.',
    },
    body: {
      it: `È comodo immaginare il conto come un cassetto con il proprio nome sopra. In realtà il saldo è una promessa: la banca ti deve quella somma, quando vuoi. Nel frattempo i depositi di tutti sostengono i prestiti che la banca concede.

Vale per ogni banca. La differenza sta in chi riceve quei prestiti, e nel fatto che tu possa saperlo.

## Sei settori

Noi finanziamo cooperazione sociale, cooperazione internazionale, ambiente, cultura, energie rinnovabili e agricoltura biologica. Una parte della raccolta resta liquida, perché tu possa pagare e prelevare in qualsiasi momento.

> Non puoi decidere se il tuo denaro lavora. Puoi decidere per chi.

## Come leggere le cifre

Nella pagina Impatto dividiamo i tuoi depositi nelle stesse proporzioni dei nostri prestiti. Non significa che proprio i tuoi euro siano in un forno di Torino: il denaro si mescola, come l’acqua in un acquedotto. E se un progetto va male, la perdita è della banca e non tocca il tuo saldo. Significa che senza di te quell’acquedotto porterebbe un po’ meno lontano.`,
      en: `It is comfortable to think of an account as a drawer with your name on it. In fact a balance is a promise: the bank owes you that sum, whenever you want it. Meanwhile everyone’s deposits stand behind the loans that the bank makes.

That is true of every bank. The difference lies in who gets those loans, and in whether you are allowed to know.

## Six sectors

We finance social cooperation, international cooperation, the environment, culture, renewable energy and organic farming. Part of what is deposited stays liquid, so that you can pay and withdraw at any time.

> You cannot choose whether your money works. You can choose who it works for.

## How to read the figures

On the Impact page we divide your deposits in the same proportions as our loans. That does not mean that your own euros are in a Turin bakery: money mixes, like water in an aqueduct. And if a project fails, the loss is the bank’s and does not touch your balance. It means that without you the aqueduct would not reach quite so far.`,
    },
  },
  {
    id: 'two-questions',
    daysAgo: 20,
    category: 'ethicalFinance',
    project: null,
    title: {
      it: 'Le due domande prima di ogni prestito',
      en: 'The two questions before every loan',
    },
    summary: {
      it: 'Potrà restituirlo? E a chi farà bene? Servono due sì, e nessuno compensa l’altro.',
      en: 'Can it be repaid? And who will be better off? It takes two yeses, and neither makes up for the other.',
    },
    body: {
      it: `La prima domanda è quella di tutte le banche: chi chiede il prestito riuscirà a restituirlo? La prendiamo molto sul serio, perché il denaro è tuo, e perché un debito troppo grande fa male anche alla migliore delle cause.

La seconda la facciamo sul posto. Un socio della banca, formato per questo, visita chi ha chiesto il credito. Parla con chi ci lavora, guarda i contratti, chiede dove finiscono gli scarti e chi prende le decisioni.

## Quando diciamo di no

Alcune richieste non arrivano alla visita: armi, combustibili fossili, gioco d’azzardo, allevamenti intensivi. Altre hanno bilanci impeccabili e si fermano davanti a un turno di lavoro non pagato.

> Un buon bilancio non compensa un danno. Una buona causa non compensa un conto che non torna.

Spesso, però, il no è un «non ancora». Spieghiamo che cosa manca e ci rivediamo dopo sei mesi. Alcune delle storie che leggi qui sono cominciate proprio così.`,
      en: `The first question is every bank’s: will the borrower be able to pay it back? We take it very seriously, because the money is yours, and because too large a debt harms even the best of causes.

The second we ask on the spot. A member of the bank, trained for the task, visits the applicant. They talk to the people who work there, read the contracts, and ask where the waste goes and who makes the decisions.

## When we say no

Some requests never reach the visit: weapons, fossil fuels, gambling, factory farming. Others have spotless accounts, and fall at one unpaid shift.

> Good accounts do not make up for harm. A good cause does not make up for sums that do not work.

Often, though, no means “not yet”. We explain what is missing and meet again in six months. Some of the stories that you read here began in just that way.`,
    },
  },
  {
    id: 'really-green',
    daysAgo: 40,
    category: 'ethicalFinance',
    project: null,
    title: {
      it: 'Verde davvero? Tre prove per un fondo',
      en: 'Really green? Three tests for a fund',
    },
    summary: {
      it: 'Una foglia in copertina non costa nulla. Ecco dove guardare, anche nei nostri.',
      en: 'A leaf on the cover costs nothing. Here is where to look, in our funds too.',
    },
    body: {
      it: `«Sostenibile», «responsabile», «futuro»: il nome di un fondo lo sceglie chi deve venderlo. Per sapere che cosa c’è dentro bastano dieci minuti e tre controlli.

## Leggi i primi dieci titoli

Ogni fondo pubblica le società in cui investe di più. Se l’elenco è uguale a quello di un fondo qualsiasi, di diverso c’è soltanto il prezzo.

## Cerca le soglie

«Escludiamo il carbone» può voler dire «escludiamo chi ne ricava più del trenta per cento». Un’esclusione seria ha accanto un numero, e il numero è piccolo.

## Guarda come vota

Un fondo azionario vota nelle assemblee delle società che possiede. Chi lo fa con convinzione pubblica ogni voto, compresi quelli persi.

> Se una risposta è difficile da trovare, di solito è già una risposta.

Un’ultima cosa: etico non vuol dire privo di rischio. Anche il fondo più rigoroso può perdere valore. Investi solo denaro che non ti servirà per qualche anno, e fai queste stesse domande al tuo consulente.`,
      en: `“Sustainable”, “responsible”, “future”: a fund’s name is chosen by the people who have to sell it. Finding out what is inside takes ten minutes and three checks.

## Read the top ten holdings

Every fund publishes the companies in which it invests most. If the list is the same as any other fund’s, the only thing different is the price.

## Look for the thresholds

“We exclude coal” can mean “we exclude those who earn more than thirty per cent from it”. A serious exclusion has a number beside it, and the number is small.

## See how it votes

A share fund votes at the meetings of the companies that it owns. Those who mean it publish every vote, including the ones they lost.

> If an answer is hard to find, that is usually an answer.

One last thing: ethical does not mean free of risk. Even the strictest fund can lose value. Invest only money that you will not need for some years, and put these same questions to your adviser.`,
    },
  },
];
