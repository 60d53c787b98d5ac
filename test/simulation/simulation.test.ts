import { MONTHS_PER_RUN, simulateFamily } from './simulateFamily';

const runCount = Number(process.env.SIMULATION_RUNS ?? 3);
const firstSeed = Number(process.env.SIMULATION_SEED ?? 1);
const seeds = Array.from({ length: runCount }, (_, index) => firstSeed + index);

test.each(seeds)(`every invariant holds for ${MONTHS_PER_RUN} months with seed %i`, async seed => {
  const stepCount = await simulateFamily(seed);

  expect(stepCount).toBeGreaterThan(0);
});
