import { riba } from './riba';

export const collectionsHandlers = { riba };
