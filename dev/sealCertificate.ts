import forge from 'node-forge';
import { generateKeyPairSync } from 'node:crypto';
import { DAY_MS } from '../domain/calendar/days';

/** A throwaway self-signed certificate and its key, as PKCS#12 in base64. */
export function makeSealCertificate(passphrase: string) {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const key = forge.pki.privateKeyFromPem(
    privateKey.export({ type: 'pkcs1', format: 'pem' }).toString(),
  );
  const name = [{ name: 'commonName', value: 'Limpida development seal' }];

  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.setRsaPublicKey(key.n, key.e);
  certificate.serialNumber = '01';
  certificate.validity.notBefore = new Date(Date.now() - DAY_MS);
  certificate.validity.notAfter = new Date(Date.now() + 3650 * DAY_MS);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.sign(key, forge.md.sha256.create());

  const bundle = forge.pkcs12.toPkcs12Asn1(key, certificate, passphrase);
  return forge.util.encode64(forge.asn1.toDer(bundle).getBytes());
}
