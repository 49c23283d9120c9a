/** The icon and disc colour by which each subject is known throughout the app. */
export const SUBJECTS = {
  serviceBook: {icon: 'book-open-variant', fill: 'yellow'},
  leave: {icon: 'calendar-month-outline', fill: 'orchid'},
  loans: {icon: 'hand-coin-outline', fill: 'lavender'},
  submissions: {icon: 'message-text-outline', fill: 'azure'},
  salary: {icon: 'currency-inr', fill: 'jade'},
  pension: {icon: 'bank-outline', fill: 'ochre'},
  profile: {icon: 'account-outline', fill: 'rose'},
};
