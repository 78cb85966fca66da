// Seeded, so that a failure repeats.
require('fast-check').configureGlobal({
  seed: Number(process.env.SEED ?? 2027),
  numRuns: 300,
});
