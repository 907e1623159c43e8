import { generateKeyPairSync } from 'node:crypto';
import * as auth from '../../../domain/auth/api';
import { getProfile } from '../../../domain/customers/api';
import * as settings from '../../../domain/settings/api';
import { DEMO_LOGINS } from '../../demo/logins';
import type { Recorder } from './recorder';

export async function session({ customer: { proofFor }, record }: Recorder) {
  const { customerCode, password } = DEMO_LOGINS.giulia;
  const { challengeId } = await record(auth.signIn, {
    body: { customerCode, password },
  });
  const resent = await record(auth.resendSignInCode, { body: { challengeId } });
  await record(auth.verifySignIn, { body: await proofFor(resent) });
  await record(auth.keepAlive);
  await record(getProfile);
  await record(settings.savePreferences, { body: { language: 'it' } });

  const { publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const phone = {
    name: 'iPhone',
    publicKey: publicKey
      .export({ type: 'spki', format: 'der' })
      .toString('base64'),
  };
  const enrolment = await record(settings.challengeEnrolment, { body: phone });
  const { id } = await record(settings.enrolPhone, {
    body: { ...phone, ...(await proofFor(enrolment)) },
  });
  await record(settings.listEnrolledPhones);
  await record(settings.removeEnrolledPhone, { params: { id } });

  const newPassword = 'una nuova frase lunga';
  const change = await record(settings.challengePasswordChange, {
    body: { currentPassword: password, newPassword },
  });
  await record(settings.changePassword, {
    body: { newPassword, ...(await proofFor(change)) },
  });
  await record(auth.signOut);
}
