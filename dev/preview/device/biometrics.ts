import type { Biometrics } from '../../../src/native/device';
import { BIOMETRIC_KEY, readSwitches } from '../switches';
import { askSystemDialog } from './systemDialog';

// The same key and signature as the phones make.
const RSA = {
  name: 'RSASSA-PKCS1-v1_5',
  hash: 'SHA-256',
  modulusLength: 2048,
  publicExponent: new Uint8Array([1, 0, 1]),
};

const toBase64 = (bytes: ArrayBuffer) =>
  btoa(String.fromCharCode(...new Uint8Array(bytes)));

export const biometrics: Biometrics = {
  sensor: async () => readSwitches().sensor,

  async createKey() {
    const pair = await crypto.subtle.generateKey(RSA, true, ['sign']);
    const privateKey = await crypto.subtle.exportKey('jwk', pair.privateKey);
    localStorage.setItem(BIOMETRIC_KEY, JSON.stringify(privateKey));
    return toBase64(await crypto.subtle.exportKey('spki', pair.publicKey));
  },

  deleteKey: async () => localStorage.removeItem(BIOMETRIC_KEY),

  async sign({ text, prompt, cancelLabel }) {
    const stored = localStorage.getItem(BIOMETRIC_KEY);
    if (!stored || !readSwitches().sensor) return { status: 'failed' };
    const answer = await askSystemDialog({
      title: prompt,
      content: 'A phone asks for a face or a finger here.',
      answers: [
        ['recognised', 'Recognise me'],
        ['failed', 'Fail to recognise me'],
        ['cancelled', cancelLabel],
      ],
    });
    if (answer !== 'recognised') return { status: answer || 'cancelled' };

    const key = await crypto.subtle.importKey(
      'jwk',
      JSON.parse(stored),
      RSA,
      false,
      ['sign'],
    );
    const bytes = new TextEncoder().encode(text);
    const signature = toBase64(await crypto.subtle.sign(RSA, key, bytes));
    return { status: 'signed', signature };
  },
};
