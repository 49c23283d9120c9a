import pino from 'pino';

// A database error also carries the row that failed, which may be private.
const describeError = ({name, message, code, stack}) => ({
  name,
  message,
  code,
  stack,
});

export const createLog = ({logLevel}, destination) =>
  pino({level: logLevel, serializers: {err: describeError}}, destination);
