import type { Piece } from '../piece';

export const environment: Piece[] = [
  {
    id: 'heron-quarry',
    daysAgo: 33,
    category: 'environment',
    project: {
      borrower: 'Fondazione Lanca Viva',
      place: 'Polesine, Veneto',
      lentCents: 45_000_000,
    },
    title: {
      it: 'La cava dove sono tornati gli aironi',
      en: 'The quarry where the herons came back',
    },
    summary: {
      it: 'Quaranta ettari restituiti al fiume. Alla prima piena, il paese è rimasto asciutto.',
      en: 'Forty hectares given back to the river. At the first flood, the village stayed dry.',
    },
    body: {
      it: `Per trent’anni Ivano Zanella ha scavato argilla in quella cava. Quando la fondazione l’ha comprata per farne una palude, è andato a dire che erano matti. Ne è uscito con un incarico: nessuno conosceva il fondo meglio di lui.

Con lo stesso escavatore ha addolcito le sponde, alzato tre isolotti e riaperto il canale verso il fiume. Le scuole hanno piantato salici e ontani. Le canne sono arrivate da sole.

## Una palude che paga le rate

Il consorzio di bonifica versa un canone per poter allagare l’area quando il fiume è grosso: gli costa meno che alzare l’argine. Quel canone ripaga il nostro prestito; visite guidate e noleggio delle barche pagano tre stipendi.

> «Ho passato la vita a tenere l’acqua fuori da qui. Bastava lasciarla entrare.»

Lo scorso novembre la cava ha trattenuto in una notte seicentomila metri cubi d’acqua, e le cantine del paese sono rimaste asciutte. Le specie di uccelli censite erano undici e ora sono novantaquattro. Ivano le segna su un quaderno, e sostiene che siano novantacinque.`,
      en: `Ivano Zanella dug clay in that quarry for thirty years. When the foundation bought it to make a marsh, he went to tell them that they were mad. He came out with a job: nobody knew the ground better.

With the same digger he softened the banks, raised three islets and reopened the channel to the river. Schoolchildren planted willows and alders. The reeds came by themselves.

## A marsh that pays its instalments

The drainage board pays a yearly fee for the right to flood the site when the river is high, which costs it less than raising the dyke. That fee repays our loan; guided walks and boat hire pay three salaries.

> “I spent my life keeping the water out of here. All we had to do was let it in.”

Last November the quarry took six hundred thousand cubic metres of water in one night, and the village cellars stayed dry. Eleven species of bird have become ninety-four. Ivano lists them in a notebook, and maintains that there are ninety-five.`,
    },
  },
  {
    id: 'mixed-forest',
    daysAgo: 96,
    category: 'environment',
    project: {
      borrower: 'Cooperativa Radici Alte',
      place: 'Lagorai, Trentino',
      lentCents: 21_000_000,
    },
    title: {
      it: 'Un bosco per chi nascerà tra cent’anni',
      en: 'A forest for those born a century from now',
    },
    summary: {
      it: 'Dopo la tempesta, un vivaio di montagna ripianta sette specie dove ce n’era una sola.',
      en: 'After the storm, a mountain nursery is planting seven species where there was only one.',
    },
    body: {
      it: `Il versante era tutto di abeti rossi, della stessa età e della stessa altezza. Sono caduti anche nella stessa notte. Quelli rimasti in piedi li ha presi il bostrico, un coleottero lungo quattro millimetri.

Elisa Dalprà, forestale, voleva ripiantare un bosco più disordinato, e quindi più forte. Ma le piantine in commercio venivano dalla pianura, e a milleseicento metri non passavano l’inverno.

## Semi raccolti a mano

Con quattro colleghi ha aperto un vivaio in quota. I semi vengono dagli alberi che hanno resistito: larici, cembri, faggi, abeti bianchi, aceri, sorbi e betulle. Una piantina è pronta dopo quattro anni, e per quattro anni abbiamo chiesto solo gli interessi. Intanto una piccola segheria mobile ha trasformato i tronchi caduti in travi per i tetti della valle.

> «Non vedrò mai il lavoro finito. Nel mio mestiere vuol dire che è un buon lavoro.»

Finora hanno messo a dimora sessantamila alberi, e più di otto su dieci hanno attecchito. I più alti arrivano al ginocchio.`,
      en: `The slope was all spruce, of the same age and the same height. It fell in the same night, too. What was left standing was taken by the bark beetle, which is four millimetres long.

Elisa Dalprà, a forester, wanted to plant an untidier forest, and so a stronger one. But the seedlings on sale came from the plains, and at sixteen hundred metres they did not last the winter.

## Seed gathered by hand

With four colleagues she opened a nursery high in the valley. Its seed comes from the trees that held: larch, stone pine, beech, silver fir, maple, rowan and birch. A seedling takes four years, and for four years we asked only for the interest. Meanwhile a small mobile sawmill turned the fallen trunks into beams for the valley’s roofs.

> “I shall never see the work finished. In my trade, that means it is good work.”

So far they have planted sixty thousand trees, and more than eight in ten have taken. The tallest come up to the knee.`,
    },
  },
];
