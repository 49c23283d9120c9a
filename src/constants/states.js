const look = (fill, icon, ...states) =>
  states.map(state => [state, {fill, icon}]);

/** How each state's chip is drawn. Its word is `state.<name>`. */
export const STATE_LOOKS = Object.fromEntries([
  ...look('amber', 'clock-outline', 'submitted', 'open'),
  ...look(
    'emerald',
    'check-circle-outline',
    'sanctioned',
    'approved',
    'active',
  ),
  ...look('red', 'close-circle-outline', 'rejected', 'suspended', 'notSent'),
  ...look('violet', 'undo-variant', 'returned'),
  ...look('sky', 'information-outline', 'replied', 'live'),
  ...look('slate', 'minus-circle-outline', 'cancelled', 'closed', 'retired'),
  ...look('sky', 'lock-open-variant-outline', 'reopened'),
  ...look('coral', 'flag-outline', 'flagged'),
  ...look('yellow', 'cloud-upload-outline', 'waiting'),
  ...look('mist', 'file-outline', 'draft', 'legacy'),
]);
