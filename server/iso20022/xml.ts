import XmlBuilder from 'fast-xml-builder';
import { XMLParser } from 'fast-xml-parser';
import { randomUUID } from 'node:crypto';
import { string, type Schema } from '../../domain/api/yup';
import { epcTimestamp } from '../../domain/transfers/network';

const builder = new XmlBuilder({ ignoreAttributes: false });

const parser = new XMLParser({
  ignoreAttributes: false,
  removeNSPrefix: true,
  parseTagValue: false,
  // Without this, a reference such as "&#232;" is left undecoded.
  htmlEntities: true,
});

/** Elements are written in the order of their keys. Undefined ones are left out. */
export const writeDocument = (messageName: string, content: object) =>
  '<?xml version="1.0" encoding="UTF-8"?>' +
  builder.build({
    Document: {
      '@_xmlns': `urn:iso:std:iso:20022:tech:xsd:${messageName}`,
      ...content,
    },
  });

/** Gives the value at a path such as "GrpHdr/MsgId". A repeated element has none. */
type Lookup = (path: string) => unknown;

const valueAt = (root: unknown, path: string) =>
  path
    .split('/')
    .reduce(
      (node, name) => (node as Record<string, unknown> | undefined)?.[name],
      root,
    );

/** Gives nothing for a text that is not such a message. */
export function readDocument<Message>(
  xml: string,
  rootName: string,
  schema: Pick<Schema<Message>, 'validateSync'>,
  pick: (at: Lookup) => Record<keyof Message, unknown>,
) {
  // ISO 20022 has no use for a document type, whose entities could grow without bound.
  if (xml.includes('<!DOCTYPE') || xml.includes('\0')) return undefined;
  try {
    // Unless told to validate, the parser accepts a document that was cut short.
    const root = valueAt(parser.parse(xml, true), `Document/${rootName}`);
    return schema.validateSync(pick(path => valueAt(root, path)));
  } catch {
    return undefined;
  }
}

export const identifier = () =>
  string()
    .required()
    .matches(/^[ -~]{1,35}$/);

export const newIdentifier = () => randomUUID().replaceAll('-', '');

export const agent = (bic: string) => ({ FinInstnId: { BICFI: bic } });

export const paymentType = (instant: boolean) => ({
  SvcLvl: { Cd: 'SEPA' },
  LclInstrm: instant ? { Cd: 'INST' } : undefined,
});

export interface Envelope {
  fromBic: string;
  toBic: string;
  at: Date;
}

export const groupHeader = (id: string, { fromBic, toBic, at }: Envelope) => ({
  MsgId: id,
  CreDtTm: epcTimestamp(at),
  InstgAgt: agent(fromBic),
  InstdAgt: agent(toBic),
});
