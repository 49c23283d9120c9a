export const refusals = {
  job_interrupted: [
    503,
    'This stopped before it was finished. Start it again.',
  ],
};
