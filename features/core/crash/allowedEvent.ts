import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

export interface Build {
  appVersion: string;
  os: { name: string; version: string };
}

const ERROR_TYPE = /^(?:[A-Z][A-Za-z]{0,40})?(?:Error|Exception)$/;
const CODE_NAME = /^[\w$.<>?#]{1,100}$/;
const CODE_FILE = /[\w.-]+\.(?:bundle|jsbundle|hbc|[jt]sx?)(?=$|\?|\/\/&)/;

/** A stack starts with the message, and a line of that can read like a frame. Those are dropped. */
function allowedFrames({ stacktrace, value = '' }: Exception): StackFrame[] {
  return (stacktrace?.frames ?? []).flatMap(
    ({ filename = '', function: name = '?', lineno, colno }) => {
      const file = CODE_FILE.exec(filename)?.[0];
      if (!file || lineno === undefined || value.includes(`${filename}:${lineno}`)) return [];
      return {
        filename: `app:///${file}`,
        function: CODE_NAME.test(name) ? name : '?',
        lineno,
        colno,
      };
    },
  );
}

/** Builds the event anew from an allow-list, because messages can hold notes and file names. */
export function allowedEvent(event: ErrorEvent, { appVersion, os }: Build): ErrorEvent | null {
  const exceptions = event.exception?.values;
  if (!exceptions) return null;
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: 'javascript',
    release: `slugmark@${appVersion}`,
    contexts: { os },
    exception: {
      values: exceptions.map((exception) => ({
        type: ERROR_TYPE.test(exception.type ?? '') ? exception.type : 'Error',
        stacktrace: { frames: allowedFrames(exception) },
      })),
    },
  };
}
