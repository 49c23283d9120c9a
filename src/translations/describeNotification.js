/** A notification from a newer server falls back to that server's own English. */
export const describeNotification = (t, {textKey, textValues, title}) =>
  t(`notice.${textKey}`, {replace: textValues, defaultValue: title});
