export const refusals = {
  no_sanction_order: [
    404,
    'Only sanctioned leave or a sanctioned loan has an order.',
  ],
};
