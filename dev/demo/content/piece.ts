import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { InputOf } from '../../../domain/api/endpoint';
import type { publishArticle } from '../../../domain/content/backoffice';

type Published = InputOf<typeof publishArticle>['body'];

/** Every project, organisation and person in these pieces is invented. */
export interface Piece extends Omit<Published, 'imageBase64' | 'publishedAt'> {
  id: string;
  daysAgo: number;
}

export const artworkOf = (id: string) =>
  readFileSync(join(__dirname, 'art', `${id}.png`), 'base64');
