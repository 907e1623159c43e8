import { generateKeyPairSync, sign } from 'node:crypto';
import type { Challenge } from '../../domain/auth/challenge';
import * as api from '../../domain/settings/api';
import type { TestCustomer } from './newCustomer';

/** The key that a phone's biometrics guard. */
export function newPhoneKey(modulusLength = 2048) {
  const pair = generateKeyPairSync('rsa', { modulusLength });
  return {
    publicKey: pair.publicKey
      .export({ format: 'der', type: 'spki' })
      .toString('base64'),
    proofFor: ({ challengeId, textToSign = '' }: Challenge) => ({
      challengeId,
      signature: sign(
        'sha256',
        Buffer.from(textToSign),
        pair.privateKey,
      ).toString('base64'),
    }),
  };
}

export async function enrolPhone(
  customer: TestCustomer,
  name = 'Pixel 9',
  key = newPhoneKey(),
) {
  const body = { name, publicKey: key.publicKey };
  const proof = await customer.proofFor(
    await customer.call(api.challengeEnrolment, { body }),
  );
  const phone = await customer.call(api.enrolPhone, {
    body: { ...body, ...proof },
  });
  return { ...phone, ...key };
}
