export const CODE_FORMATS = ['QRCode', 'DataMatrix', 'Code128'] as const;

export interface ScannableCode {
  format: (typeof CODE_FORMATS)[number];
  text: string;
}

export interface Sample {
  /** What trying it shows, such as "Close match". */
  label: string;
  /** Texts to copy, by the name of their field. */
  values?: Record<string, string>;
  code?: ScannableCode;
}

/** Each file in samples/ default-exports a list of these, and the panel shows them all. */
export interface SampleGroup {
  title: string;
  samples: Sample[];
}
