import { pdflibAddPlaceholder } from '@signpdf/placeholder-pdf-lib';
import { P12Signer } from '@signpdf/signer-p12';
import { SignPdf } from '@signpdf/signpdf';
import { PDFDocument } from 'pdf-lib';
import type { Settings } from '../environment';
import { StartupError } from '../StartupError';

// Hexadecimal digits, with room for a certificate's whole chain.
const SEAL_LENGTH = 32_768;

/** Signs the whole file with the bank's certificate. */
export async function seal(settings: Settings, pdfDoc: PDFDocument, at: Date) {
  pdflibAddPlaceholder({
    pdfDoc,
    name: 'Limpida',
    reason: 'Sigillo della banca / Seal of the bank',
    location: 'Italia',
    contactInfo: '',
    signingTime: at,
    signatureLength: SEAL_LENGTH,
  });
  const signer = new P12Signer(
    Buffer.from(settings.SEAL_CERTIFICATE, 'base64'),
    {
      passphrase: settings.SEAL_PASSPHRASE,
    },
  );
  return new SignPdf().sign(
    await pdfDoc.save({ useObjectStreams: false }),
    signer,
    at,
  );
}

/** Finds a wrong certificate or passphrase at start-up, and not at a customer's signature. */
export async function trySeal(settings: Settings, at: Date) {
  const blank = await PDFDocument.create();
  blank.addPage();
  await seal(settings, blank, at).catch(() => {
    throw new StartupError(
      'Cannot start: SEAL_CERTIFICATE must hold an RSA key and its certificate, and open with SEAL_PASSPHRASE.',
    );
  });
}
