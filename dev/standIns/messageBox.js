/** Stands in for a gateway: it keeps what would have been sent. */
export function createMessageBox(onMessage) {
  const messages = [];
  return {
    messages,
    async send(message) {
      messages.push(message);
      onMessage?.(message);
    },
  };
}
