export const STATUS_LOOKS = {
  awaitingAuth: { result: 'pending', tone: 'neutral' },
  submitted: { result: 'pending', tone: 'info' },
  filled: { result: 'success', tone: 'positive' },
  cancelled: { result: 'cancelled', tone: 'neutral' },
  rejected: { result: 'failure', tone: 'error' },
} as const;
