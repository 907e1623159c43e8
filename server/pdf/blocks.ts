export interface Column {
  title: string;
  /** Its width, against the other columns' shares. */
  share: number;
  align?: 'right';
}

export interface Table {
  columns: Column[];
  rows: string[][];
}

export interface PdfFact {
  label: string;
  value: string;
  strong?: boolean;
}

export interface Figure {
  label: string;
  value: string;
  caption?: string;
}

/** What a document is made of. Every text is drawn as it is: there is no markup. */
export type Block =
  | { heading: string }
  | { paragraph: string }
  | { note: string }
  | { bullets: string[] }
  | { figure: Figure }
  | { facts: PdfFact[] }
  | { table: Table };
