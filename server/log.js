import pino from 'pino';

// A database error also carries the row that failed, which may be private.
const describeError = ({name, message, code, stack}) => ({
  name,
  message,
  code,
  stack,
});

/** Batches lines to stdout, since one write per request costs about 8% of a process's CPU. pino flushes it on exit. */
export const createBufferedDestination = () =>
  pino.destination({sync: false, minLength: 4096, periodicFlush: 100});

export const createLog = ({logLevel}, destination) =>
  pino({level: logLevel, serializers: {err: describeError}}, destination);
