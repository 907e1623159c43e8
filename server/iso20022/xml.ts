import { parseXml, XmlElement, type XmlDocument } from '@rgrove/parse-xml';
import XmlBuilder from 'fast-xml-builder';
import { randomUUID } from 'node:crypto';
import { string, type Schema } from '../../domain/api/yup';
import { epcTimestamp } from '../../domain/transfers/network';

const builder = new XmlBuilder({ ignoreAttributes: false });

/** Elements are written in the order of their keys. Undefined ones are left out. */
export const writeDocument = (messageName: string, content: object) =>
  '<?xml version="1.0" encoding="UTF-8"?>' +
  builder.build({
    Document: {
      '@_xmlns': `urn:iso:std:iso:20022:tech:xsd:${messageName}`,
      ...content,
    },
  });

/** Gives the text at a path such as "GrpHdr/MsgId", or one of that element's attributes. */
type Lookup = (path: string, attribute?: string) => unknown;

/** Stands for a field that is repeated or holds elements. No schema accepts it. */
const AMBIGUOUS = Object.freeze([]);

const childrenNamed = (parent: XmlDocument | XmlElement, name: string) =>
  parent.children.filter(
    (child): child is XmlElement =>
      child instanceof XmlElement &&
      child.name.slice(child.name.indexOf(':') + 1) === name,
  );

function valueAt(document: XmlDocument, path: string, attribute?: string) {
  const [element, twin] = path
    .split('/')
    .reduce(
      ([parent, other], name) =>
        parent && !other ? childrenNamed(parent, name) : [],
      childrenNamed(document, 'Document'),
    );
  if (twin || element?.children.some(child => child instanceof XmlElement))
    return AMBIGUOUS;
  return (attribute ? element?.attributes[attribute] : element?.text)?.trim();
}

/** Gives nothing for a text that is not such a message. */
export function readDocument<Message>(
  xml: string,
  rootName: string,
  schema: Pick<Schema<Message>, 'validateSync'>,
  pick: (at: Lookup) => Record<keyof Message, unknown>,
) {
  // ISO 20022 has no use for a document type.
  if (xml.includes('<!DOCTYPE')) return undefined;
  try {
    const document = parseXml(xml);
    return schema.validateSync(
      pick((path, attribute) =>
        valueAt(document, `${rootName}/${path}`, attribute),
      ),
    );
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
