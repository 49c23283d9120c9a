export const refusals = {
  attachment_too_large: [413, 'This file is over 5 MB. Choose a smaller one.'],
  attachment_type: [415, 'Only a JPEG, PNG or PDF file can be attached.'],
  attachment_empty: [422, 'This file is empty. Choose another.'],
  attachment_missing: [
    422,
    'An attached file is no longer there. Remove it and attach it again.',
  ],
};
