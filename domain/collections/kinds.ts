import { riba } from './riba';

export const collectionsKinds = { riba };
