import type { ErrorEvent, EventHint, Exception, StackFrame } from '@sentry/browser';

const IDENTIFIER_PATTERN = /^\w{1,64}$/;
const BUNDLE_URL_PATTERN =
  /^(app:\/\/\/(main\.jsbundle|index\.android\.bundle)|https?:\/\/[^/]+\/_expo\/static\/js\/web\/[\w.-]+\.js)$/;
/** The numeric codes in the messages of SQLite and React. */
const MESSAGE_CODE_PATTERN = /Error code \d+|Minified React error #\d+/;

function keepIdentifier(value: unknown): string | undefined {
  return typeof value === 'string' && IDENTIFIER_PATTERN.test(value) ? value : undefined;
}

/** `error.stack` begins with `message`, so the SDK can mistake a line of the message for a frame. */
function scrubFrames(frames: StackFrame[], message: string): StackFrame[] {
  return frames
    .filter(({ filename = '' }) => BUNDLE_URL_PATTERN.test(filename))
    .map(({ filename, function: functionName = '', lineno, colno, in_app }) => ({
      filename,
      function: message.includes(functionName) ? undefined : functionName,
      lineno,
      colno,
      in_app,
    }));
}

function scrubException({ type, value: message = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: keepIdentifier(type) ?? 'Error',
    value: MESSAGE_CODE_PATTERN.exec(message)?.[0],
    mechanism: mechanism && { ...mechanism, data: undefined },
    stacktrace: { frames: scrubFrames(stacktrace?.frames ?? [], message) },
  };
}

/**
 * Sentry's `beforeSend`. Messages, URLs and breadcrumbs can hold a token, a query or a card's text, so the
 * event is rebuilt from an allowlist of fields.
 */
export function scrubEvent(event: ErrorEvent, { originalException: error }: EventHint): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, environment, sdk, debug_meta } = event;
  const code = error instanceof Error && 'code' in error ? keepIdentifier(error.code) : undefined;
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    environment,
    sdk,
    debug_meta,
    tags: { system: event.tags?.system, code },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
