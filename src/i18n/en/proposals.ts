import type * as italian from '../it/proposals';

export const words: typeof italian.words = {
  title: 'Proposals',
  one: 'Proposal',
  kind: 'Investment proposal',
  past: 'Archive',
  banner_one: 'A new proposal from your adviser',
  banner_other: '{{count}} new proposals from your adviser',
  adviser: 'Adviser · {{day}}',
  expiry: 'Valid until {{day}}',
  statuses: {
    new: 'New',
    read: 'Read',
    accepted: 'Accepted',
    declined: 'Declined',
    expired: 'Expired',
  },
  notes: {
    waiting:
      'Accepting places no order: your adviser will contact you about the next steps.',
    accepted:
      'Your adviser will contact you about the next steps. Signing has placed no order.',
    declined: 'You declined this proposal. You can still read its document.',
    expired:
      'This proposal has expired and can only be read. If it interests you, ask your adviser for a new one.',
  },
  accept: 'Accept and sign',
  signTitle: 'Sign the proposal',
  accepted: 'Proposal accepted',
  decline: {
    action: 'Decline',
    title: 'Decline the proposal?',
    message:
      'You will no longer be able to accept it. Your adviser will see your answer.',
    confirm: 'Decline the proposal',
    done: 'Proposal declined',
  },
  empty: {
    title: 'No proposals',
    message:
      'When an adviser prepares an investment proposal for you, you will find it here.',
    action: 'Find an adviser',
  },
};

export const errors: typeof italian.errors = {
  proposalExpired: 'The proposal has expired and can no longer be answered.',
  proposalAnswered: 'You have already answered this proposal.',
};
