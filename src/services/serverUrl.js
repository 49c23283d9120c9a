/** A release sends passwords and pay, so it talks only over https. */
export function releaseServerUrl(address) {
  if (!/^https:\/\/[^\s/]/.test(address)) {
    throw new Error('serverUrl in app.json must start with https://');
  }
  return address.replace(/\/+$/, '');
}
