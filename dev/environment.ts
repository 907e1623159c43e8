import type { Environment } from '../server/environment';
import { GATEWAY_NAMES } from '../server/gateways/gateway';
import { makeSealCertificate } from './sealCertificate';
import { GATEWAY_KEY } from './simulator/world';

const SEAL_PASSPHRASE = 'development';

/** The server's settings for development, with every gateway pointed at the simulator. */
export const devEnvironment = (
  databaseUrl: string,
  simulatorUrl: string,
): Environment => ({
  DATABASE_URL: databaseUrl,
  HOST: '127.0.0.1',
  BANK_BIC: 'LMPDITMMXXX',
  BANK_ABI: '09999',
  BANK_CAB: '01600',
  BACKOFFICE_KEY: 'development-key-for-the-back-office',
  NETWORK_KEY: 'development-key-for-the-other-banks',
  CODE_KEY: 'development-key-for-one-time-codes',
  SEAL_CERTIFICATE: makeSealCertificate(SEAL_PASSPHRASE),
  SEAL_PASSPHRASE,
  ...Object.fromEntries(
    GATEWAY_NAMES.flatMap(name => [
      [`${name.toUpperCase()}_URL`, `${simulatorUrl}/gateways/${name}`],
      [`${name.toUpperCase()}_KEY`, GATEWAY_KEY],
    ]),
  ),
});
