import type { Customer } from '../../domain/customers/customer';
import { voiceOf } from '../../domain/products/productRules';
import type { Settings } from '../environment';
import { pdfMoment } from '../pdf/dates';
import { renderPdf } from '../pdf/renderPdf';
import { joinPages } from './pages';
import { seal } from './seal';

export interface OpenedDocument {
  id: string;
  title: string;
  pageCount: number;
  content: Buffer;
  sha256: Buffer;
  openedAt: string;
}

export interface Evidence {
  reference: string;
  signer: Customer;
  signedAt: Date;
}

function renderEvidence(
  document: OpenedDocument,
  { reference, signer, signedAt }: Evidence,
) {
  const { say, language } = voiceOf(signer.language);
  const ending = signer.phone.slice(-4);
  return renderPdf({
    title: say('Attestazione di firma', 'Record of signature'),
    subtitle: reference,
    language,
    createdAt: signedAt,
    footer: reference,
    blocks: [
      {
        figure: {
          label: say('Firmato elettronicamente da', 'Signed electronically by'),
          value: signer.fullName,
          caption: `${say('Codice fiscale', 'Tax code')} ${signer.taxCode}`,
        },
      },
      {
        facts: [
          { label: say('Documento', 'Document'), value: document.title },
          { label: say('Pagine', 'Pages'), value: String(document.pageCount) },
          {
            label: say('Aperto il', 'Opened on'),
            value: pdfMoment(document.openedAt),
          },
          {
            label: say('Firmato il', 'Signed on'),
            value: pdfMoment(signedAt.toISOString()),
          },
          {
            label: say('Strumento di firma', 'Signed with'),
            value: say(
              `Codice monouso inviato al numero che termina con ${ending}`,
              `A one-time code sent to the number ending in ${ending}`,
            ),
          },
        ],
      },
      {
        heading: say(
          'Impronta SHA-256 dell’originale',
          'SHA-256 of the original',
        ),
      },
      { paragraph: document.sha256.toString('hex') },
      {
        note: say(
          'Il codice monouso era valido solo per i documenti presentati alla firma, ciascuno identificato dalla propria impronta. Questa copia riproduce le pagine dell’originale ed è sigillata con il certificato della banca: qualsiasi modifica successiva invalida il sigillo. Gli orari sono quelli italiani.',
          'The one-time code was valid only for the documents presented for signature, each identified by its hash. This copy reproduces the pages of the original and is sealed with the bank’s certificate: any later change breaks the seal. Times are Italian time.',
        ),
      },
    ],
  });
}

/** The document's own pages, then a page of evidence, under one seal. */
export async function makeSignedCopy(
  settings: Settings,
  document: OpenedDocument,
  evidence: Evidence,
) {
  const copy = await joinPages([
    document.content,
    await renderEvidence(document, evidence),
  ]);
  copy.setTitle(document.title);
  return seal(settings, copy, evidence.signedAt);
}
