import { hash, type BinaryLike } from 'node:crypto';

export const sha256 = (content: BinaryLike) =>
  hash('sha256', content, 'buffer');
