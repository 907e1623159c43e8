import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

// No pattern can recognise a name, so a message keeps only the words that errors are made of.
const ERROR_WORDS = new Set(
  `an argument array assign be been before call called cannot can't component constructor convert
  could count defined depth does doesn't element error exceeded exist expected failed fewer found
  from function has hook hooks identifier index input invalid is iterable iterator json key length
  maximum method missing module must native navigation navigator network no not null number object
  of only out outside parse promise property range read rejection render rendered request required
  screen size stack state string symbol text than the this time timeout to too type undefined
  unexpected unhandled unknown update valid value variable view was with within`.split(
    /\s+/,
  ),
);

const HIDDEN = '…';
const ERROR_TYPE = /^[A-Za-z]*(Error|Exception)$/;
const BUNDLE = /^app:\/\/\/(index\.android\.bundle|main\.jsbundle)$/;

const scrubMessage = (message: string) =>
  message
    .split(/[\s:,]+/)
    .map(word => (ERROR_WORDS.has(word.toLowerCase()) ? word : HIDDEN))
    .filter(
      (word, index, words) => word !== HIDDEN || words[index - 1] !== HIDDEN,
    )
    .join(' ');

/** Lines of a message can be mistaken for frames, so only those in the bundle stay. */
const scrubFrames = (frames: StackFrame[]): StackFrame[] =>
  frames
    .filter(frame => BUNDLE.test(frame.filename ?? ''))
    .map(frame => ({
      filename: frame.filename,
      function: frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    }));

const scrubException = ({
  type = '',
  value = '',
  mechanism,
  stacktrace,
}: Exception): Exception => ({
  type: ERROR_TYPE.test(type) ? type : 'Error',
  value: scrubMessage(value),
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: { frames: scrubFrames(stacktrace?.frames ?? []) },
});

/** Builds the report anew from the few fields that cannot hold a customer's data. */
export function scrubReport(event: ErrorEvent): ErrorEvent | null {
  if (!event.exception?.values) return null;
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    debug_meta: event.debug_meta,
    exception: { values: event.exception.values.map(scrubException) },
  };
}
