import {
  number,
  object,
  string,
  ValidationError,
  type Schema,
} from '../domain/api/yup';
import { StartupError } from './StartupError';

export type Environment = Record<string, string | undefined>;

const MIN_SECRET_LENGTH = 32;

const text = () => string().required('is missing');
const shaped = (pattern: RegExp, shape: string) =>
  text().matches(pattern, {
    message: `must be ${shape}`,
    excludeEmptyString: true,
  });
const count = (min: number, max: number, usual: number) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return number()
    .typeError(message)
    .integer(message)
    .min(min, message)
    .max(max, message)
    .default(usual);
};
const address = () =>
  shaped(
    /^(https:\/\/[\w.-]+|http:\/\/(127\.0\.0\.1|localhost))(:\d+)?(\/\S*)?$/,
    'an https address, or http on this machine',
  );

const databaseSchema = object({
  DATABASE_URL: shaped(/^postgres(ql)?:\/\//, 'a postgres:// address'),
});

const settingsSchema = (minSecretLength: number) => {
  const secret = () =>
    text().min(
      minSecretLength,
      `must have ${minSecretLength} characters or more`,
    );
  return databaseSchema.shape({
    DATABASE_POOL_SIZE: count(2, 500, 10),
    HOST: string().default('0.0.0.0'),
    PORT: count(0, 65_535, 8080),
    TRUSTED_PROXIES: count(0, 10, 0),
    REQUESTS_PER_MINUTE: count(1, 1e9, 1200),
    BANK_BIC: shaped(/^[A-Z]{6}[A-Z\d]{5}$/, 'a BIC of 11 characters'),
    BANK_ABI: shaped(/^\d{5}$/, 'five digits'),
    BANK_CAB: shaped(/^\d{5}$/, 'five digits'),
    BACKOFFICE_KEY: secret(),
    NETWORK_KEY: secret(),
    CODE_KEY: secret(),
    SEAL_CERTIFICATE: shaped(/^[A-Za-z\d+/=\s]+$/, 'a PKCS#12 file in base64'),
    SEAL_PASSPHRASE: text(),
    SMS_URL: address(),
    SMS_KEY: text(),
    DIRECTORY_URL: address(),
    DIRECTORY_KEY: text(),
    VOP_URL: address(),
    VOP_KEY: text(),
    CLEARING_URL: address(),
    CLEARING_KEY: text(),
    TOPUP_URL: address(),
    TOPUP_KEY: text(),
    BILLERS_URL: address(),
    BILLERS_KEY: text(),
    TAX_URL: address(),
    TAX_KEY: text(),
    MARKET_URL: address(),
    MARKET_KEY: text(),
  });
};

function read<Value>(schema: Schema<Value>, environment: Environment) {
  try {
    return schema.validateSync(
      { ...environment },
      { abortEarly: false, stripUnknown: true },
    );
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    const faults = error.inner.map(fault => `${fault.path} ${fault.message}`);
    throw new StartupError(`Cannot start: ${faults.join('; ')}.`);
  }
}

export const readSettings = (
  environment: Environment,
  minSecretLength = MIN_SECRET_LENGTH,
) => read(settingsSchema(minSecretLength), environment);

export type Settings = ReturnType<typeof readSettings>;

export const readDatabaseUrl = (environment: Environment) =>
  read(databaseSchema, environment).DATABASE_URL;
