/** A CSV body is left unread, for its route to stream. */
export default app =>
  app.addContentTypeParser('text/csv', (request, body, done) => done(null));
