import { createPublicKey } from 'node:crypto';
import * as api from '../../domain/settings/api';
import { audit } from '../audit';
import type { Approval } from '../auth/approval';
import { confirmChallenge } from '../auth/confirmChallenge';
import { issueChallenge } from '../auth/issueChallenge';
import type { Queries } from '../database/database';
import { Problem } from '../http/Problem';
import { route } from '../http/route';

const MIN_KEY_BITS = 2048;

function readKey(base64: string) {
  try {
    const key = Buffer.from(base64, 'base64');
    return createPublicKey({ key, format: 'der', type: 'spki' });
  } catch {
    return undefined;
  }
}

function checkKey(base64: string) {
  const key = readKey(base64);
  const bits = key?.asymmetricKeyDetails?.modulusLength ?? 0;
  if (key?.asymmetricKeyType !== 'rsa' || bits < MIN_KEY_BITS)
    throw Problem.at('publicKey', 'publicKeyInvalid');
  return key.export({ format: 'der', type: 'spki' });
}

// The SMS leaves out the phone's name, which the caller chose and could word to deceive.
const enrolmentApproval = (
  customerId: string,
  name: string,
  key: Buffer,
): Approval => ({
  customerId,
  purpose: 'enrolment',
  subject: customerId,
  terms: [name, key.toString('base64')],
  action: {
    it: 'abilitare un telefono ad autorizzare i pagamenti con la biometria',
    en: 'let a phone authorise payments with biometrics',
  },
});

const listPhones = (db: Queries, customerId: string) =>
  db.all<api.EnrolledPhone>(
    `select id, name, created_at as enrolled_at from devices
     where customer_id = $1 order by created_at desc`,
    [customerId],
  );

async function checkRoomFor(db: Queries, customerId: string, key: Buffer) {
  const others = await db.all(
    'select from devices where customer_id = $1 and public_key <> $2',
    [customerId, key],
  );
  if (others.length >= api.MAX_ENROLLED_PHONES)
    throw new Problem('tooManyPhones', { max: api.MAX_ENROLLED_PHONES });
}

export const phoneRoutes = [
  route(api.listEnrolledPhones, async ({ customerId }, { db }) => ({
    items: await listPhones(db, customerId),
  })),

  route(api.challengeEnrolment, async ({ customerId, body }, services) => {
    const key = checkKey(body.publicKey);
    await checkRoomFor(services.db, customerId, key);
    const approval = enrolmentApproval(customerId, body.name, key);
    return issueChallenge(services, approval, 'code');
  }),

  route(api.enrolPhone, async ({ customerId, body }, services) => {
    const { name } = body;
    const key = checkKey(body.publicKey);
    const approval = enrolmentApproval(customerId, name, key);
    return confirmChallenge(services, approval, body, {
      async onApproved(tx) {
        await checkRoomFor(tx, customerId, key);
        // A phone that missed the reply enrols the same key again.
        return tx.find<api.EnrolledPhone>(
          `with replaced as (delete from devices where customer_id = $1 and public_key = $3)
           insert into devices (customer_id, name, public_key, created_at) values ($1, $2, $3, $4)
           returning id, name, created_at as enrolled_at`,
          [customerId, name, key, services.clock.now()],
        );
      },
    });
  }),

  route(api.removeEnrolledPhone, ({ customerId, params }, { db, clock }) =>
    db.transaction(async tx => {
      await tx.find(
        'delete from devices where id = $1 and customer_id = $2 returning id',
        [params.id, customerId],
      );
      await audit(tx, {
        at: clock.now(),
        action: 'phone removed',
        subject: params.id,
        customerId,
      });
    }),
  ),
];
