import type * as italian from '../it/content';

export const words: typeof italian.words = {
  title: 'Impact',
  split: {
    own: 'Where your {{amount}} works',
    hidden: 'Where your money works',
    example: 'Where {{amount}} saved with us works',
    basis: 'Based on our loans at {{day}}',
    note: 'This is a proportion, not a trace of single euros: everyone’s deposits fund each loan together.',
    unpublished:
      'We lend savings to social and international cooperation, the environment, culture, renewable energy and organic farming. The figures will appear here once they are published.',
  },
  categories: {
    socialCooperation: 'Social cooperation',
    renewableEnergy: 'Renewable energy',
    organicFarming: 'Organic farming',
    culture: 'Culture',
    internationalCooperation: 'International cooperation',
    environment: 'Environment',
    ethicalFinance: 'Ethical finance',
  },
  sectorNotes: {
    socialCooperation:
      'Homes, care and work for people at risk of being left behind.',
    renewableEnergy:
      'Sun, wind and water, in plants owned by the people who live beside them.',
    organicFarming:
      'Food grown without wearing out the land, at a fair price for those who work it.',
    culture:
      'Theatres, libraries and art schools, above all where there are none.',
    internationalCooperation:
      'Fair trade and essential services, run by the communities that use them.',
    environment: 'Woods, waters and soil to protect and bring back to health.',
  },
  loans_one: 'in one loan',
  loans_other: 'in {{loans}} loans',
  projects: 'Funded projects',
  reading: 'Worth reading',
  talk: 'Talk to us',
  allProjects: 'All projects',
  allArticles: 'All articles',
  showAll: 'Show everything',
  articles: {
    title: 'Stories and articles',
    search: 'Search stories and articles',
    category: 'Topic',
    kinds: { project: 'Projects', article: 'Articles' },
    kind: { project: 'Funded project', article: 'Article' },
    byline: '{{category}} · {{minutes}}\u00a0min',
    related: 'On the same topic',
    shared:
      '{{title}}\n\n{{summary}}\n\nRead on in the Limpida app, customer or not.',
    offline: 'You are offline. You can read what you have already opened.',
    emptyTitle: 'No stories found',
    emptyMessage: 'Try another word or another topic.',
  },
  project: { borrower: 'Who', place: 'Where', lent: 'We lent' },
  branches: {
    title: 'Branches and advisers',
    invitation: 'Come and see us',
    search: 'Search by city or name',
    show: 'Show',
    kinds: { all: 'All', branch: 'Branches', adviser: 'Advisers' },
    kind: { branch: 'Branch', adviser: 'Ethical-finance adviser' },
    copyCoordinates: 'Copy coordinates',
    emptyTitle: 'Nothing found',
    emptyMessage: 'Try the nearest large city.',
  },
  contacts: {
    title: 'Contact us',
    invitation: 'Help and emergencies',
    heading: 'We are here to help',
    safety:
      'Remember: none of us will ever ask for your password or a one-time code.',
  },
};

export const errors: typeof italian.errors = {
  imageUnreadable: 'The picture must be a PNG or a JPEG.',
  projectNeedsSector: 'A project must belong to one of the six sectors.',
};
