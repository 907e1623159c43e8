const PASSWORD = 'acqua-chiara';

export const DEMO_LOGINS = {
  giulia: {
    customerCode: '10000001',
    password: PASSWORD,
    fullName: 'Giulia Ferri',
    taxCode: 'FRRGLI88D52G224S',
    phone: '+393510004471',
    email: 'giulia.ferri@example.org',
    about: 'Several accounts, a year of movements, investments',
  },
  marco: {
    customerCode: '10000002',
    password: PASSWORD,
    fullName: 'Marco De Santis',
    taxCode: 'DSNMRC95L08H501G',
    phone: '+393470005582',
    email: 'marco.desantis@example.org',
    about: 'One account with 100 EUR',
  },
  sara: {
    customerCode: '10000003',
    password: PASSWORD,
    fullName: 'Sara Conti',
    taxCode: 'CNTSRA01P63F205V',
    phone: '+393280006693',
    email: 'sara.conti@example.org',
    about: 'A new account with nothing yet',
  },
};

export type DemoCustomerName = keyof typeof DEMO_LOGINS;
