/** A refusal from a newer server falls back to that server's own English. */
export const describeFailure = (t, {code, values, message}) =>
  t(`refusal.${code}`, {
    replace: values ?? {},
    defaultValue: message ?? t('refusal.server_error'),
  });
