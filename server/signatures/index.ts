import * as api from '../../domain/signatures/api';
import { collectSignedCopy } from '../../domain/signatures/backoffice';
import type { Area } from '../area';
import { route } from '../http/route';
import { deliverDocument, findSignedCopy, markOpened } from './documents';

export const signatures: Area = {
  routes: [
    route(api.getDocument, ({ customerId, params }, { db }) =>
      deliverDocument(db, customerId, params.id),
    ),
    route(api.markDocumentOpened, ({ customerId, params }, { db, clock }) =>
      markOpened(db, customerId, params.id, clock.now()),
    ),
    route(api.getSignedCopy, ({ customerId, params }, { db }) =>
      findSignedCopy(db, customerId, params.id),
    ),
    route(collectSignedCopy, ({ params }, { db }) =>
      findSignedCopy(db, null, params.id),
    ),
  ],
  invariants: {
    'Every signed document is the one that was signed, and has its sealed copy': `
      select id from documents join signatures using (subject_id)
      left join signed_copies on document_id = id
      where signed_sha256 is distinct from sha256`,
  },
};
