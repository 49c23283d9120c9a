import english from '../../translations/en/leave.json';

/** A leave type's name is translated unless an administrator gave it another. */
export const leaveName = (t, code, name) =>
  english.leaveType[code] === name ? t(`leaveType.${code}`) : name;
