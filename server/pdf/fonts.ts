import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { create } from 'fontkit';
import { FONTS_FOLDER } from '../folders';

type Weight = 'Medium' | 'SemiBold' | 'Bold';

const opened: Partial<Record<Weight, unknown>> = {};

/** Parsing a font costs more than setting a receipt, so documents share it. */
export function montserrat(weight: Weight) {
  opened[weight] ??= create(
    readFileSync(join(FONTS_FOLDER, `Montserrat-${weight}.ttf`)),
  );
  // pdfkit takes a parsed font wherever it takes a path, though its types do not say so.
  return opened[weight] as string;
}
