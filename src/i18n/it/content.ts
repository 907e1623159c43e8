export const words = {
  title: 'Impatto',
  split: {
    own: 'Dove lavorano i tuoi {{amount}}',
    hidden: 'Dove lavora il tuo denaro',
    example: 'Dove lavorano {{amount}} affidati a noi',
    basis: 'In proporzione ai nostri prestiti {{day, al}}',
    note: 'È una proporzione, non il percorso dei singoli euro: i depositi di tutti finanziano insieme ogni prestito.',
    unpublished:
      'Prestiamo i risparmi a cooperazione sociale e internazionale, ambiente, cultura, energie rinnovabili e agricoltura biologica. Le cifre compariranno qui appena pubblicate.',
  },
  categories: {
    socialCooperation: 'Cooperazione sociale',
    renewableEnergy: 'Energie rinnovabili',
    organicFarming: 'Agricoltura biologica',
    culture: 'Cultura',
    internationalCooperation: 'Cooperazione internazionale',
    environment: 'Ambiente',
    ethicalFinance: 'Finanza etica',
  },
  sectorNotes: {
    socialCooperation:
      'Casa, cura e lavoro per chi rischia di restare indietro.',
    renewableEnergy:
      'Sole, vento e acqua, in impianti che appartengono a chi ci vive accanto.',
    organicFarming:
      'Cibo coltivato senza impoverire la terra, e pagato il giusto a chi la lavora.',
    culture: 'Teatri, biblioteche e scuole d’arte, soprattutto dove mancano.',
    internationalCooperation:
      'Commercio equo e servizi essenziali, gestiti dalle comunità che li usano.',
    environment:
      'Boschi, acque e suoli da proteggere e da rimettere in salute.',
  },
  loans_one: 'in un prestito',
  loans_other: 'in {{loans}} prestiti',
  projects: 'Progetti finanziati',
  reading: 'Da leggere',
  talk: 'Parla con noi',
  allProjects: 'Tutti i progetti',
  allArticles: 'Tutti gli articoli',
  showAll: 'Mostra tutto',
  articles: {
    title: 'Storie e articoli',
    search: 'Cerca tra storie e articoli',
    category: 'Tema',
    kinds: { project: 'Progetti', article: 'Articoli' },
    kind: { project: 'Progetto finanziato', article: 'Articolo' },
    byline: '{{category}} · {{minutes}}\u00a0min',
    related: 'Sullo stesso tema',
    shared:
      '{{title}}\n\n{{summary}}\n\nContinua nell’app Limpida, anche senza essere cliente.',
    offline: 'Sei offline. Puoi leggere ciò che hai già aperto.',
    emptyTitle: 'Nessuna storia trovata',
    emptyMessage: 'Prova con altre parole o cambia tema.',
  },
  project: { borrower: 'Chi', place: 'Dove', lent: 'Abbiamo prestato' },
  branches: {
    title: 'Filiali e consulenti',
    invitation: 'Vieni a trovarci',
    search: 'Cerca per città o nome',
    show: 'Mostra',
    kinds: { all: 'Tutti', branch: 'Filiali', adviser: 'Consulenti' },
    kind: { branch: 'Filiale', adviser: 'Consulente di finanza etica' },
    copyCoordinates: 'Copia coordinate',
    emptyTitle: 'Nessun risultato',
    emptyMessage: 'Prova con il capoluogo più vicino.',
  },
  contacts: {
    title: 'Contatti',
    invitation: 'Assistenza ed emergenze',
    heading: 'Siamo qui per aiutarti',
    safety:
      'Ricorda: nessuno di noi ti chiederà mai la password o un codice monouso.',
  },
};

export const errors = {
  imageUnreadable: 'L’immagine deve essere un PNG o un JPEG.',
  projectNeedsSector: 'Un progetto deve appartenere a uno dei sei settori.',
};
