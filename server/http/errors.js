import {Refusal} from '@sevabahi/rules/Refusal.js';

// SQLSTATE classes: connection, rollback, resources, operator intervention. Then the socket's own.
const DATABASE_AWAY =
  /^(08|40|53|57|55000|3D000|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)/;
// pg gives these no code.
const CONNECTION_LOST =
  /Connection terminated|timeout exceeded when trying to connect|not queryable/;

function refusalCodeOf({code, statusCode, syscall, message}) {
  if (statusCode === 413) {
    return 'too_large';
  }
  if (statusCode >= 400 && statusCode < 500) {
    return 'invalid_input';
  }
  if (
    DATABASE_AWAY.test(code) ||
    syscall === 'connect' ||
    CONNECTION_LOST.test(message)
  ) {
    return 'unavailable';
  }
  if (code === '23505' || code === '23P01') {
    return 'duplicate';
  }
  // PostgreSQL could not take a value, such as a date inside an altered cursor.
  return /^22...$/.test(code) ? 'invalid_input' : 'server_error';
}

/** Answers every failure in the one shape of a refusal. */
export function answerFailure(error, request, reply) {
  const refusal =
    error instanceof Refusal ? error : new Refusal(refusalCodeOf(error));
  if (refusal.status >= 500) {
    request.log.error({err: error}, 'Request failed');
  }
  reply.code(refusal.status).type('application/json').send(refusal.toJSON());
}
