import * as api from '../../domain/proposals/api';
import * as backoffice from '../../domain/proposals/backoffice';
import type { Area } from '../area';
import { route } from '../http/route';
import { subjectOf } from '../signatures/documents';
import { sendSigningCode, sign } from '../signatures/signing';
import { acceptance, declineProposal } from './answerProposal';
import { findProposal, followProposals, listProposals } from './proposals';
import { publishProposal } from './publishProposal';

export const proposals: Area = {
  routes: [
    route(api.listProposals, async ({ customerId }, { db, clock }) => ({
      items: await listProposals(db, customerId, clock.now()),
    })),
    route(api.getProposal, (call, { db, clock }) =>
      findProposal(db, subjectOf(call), clock.now()),
    ),
    route(api.challengeProposal, (call, services) =>
      sendSigningCode(services, acceptance, subjectOf(call)),
    ),
    route(api.acceptProposal, async (call, services) => {
      await sign(services, acceptance, subjectOf(call), call.body);
      return findProposal(services.db, subjectOf(call), services.clock.now());
    }),
    route(api.declineProposal, (call, services) =>
      declineProposal(services, subjectOf(call)),
    ),
    route(backoffice.publishProposal, (call, services) =>
      publishProposal(services, call),
    ),
    route(backoffice.followProposals, ({ query }, { db, clock }) =>
      followProposals(db, query, clock.now()),
    ),
  ],
  invariants: {
    'Every accepted proposal, and no other, is signed': `
      select id from proposals left join signatures on subject_id = id
      where (answer is not distinct from 'accepted') <> (subject_id is not null)`,
  },
};
