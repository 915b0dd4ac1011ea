import { backend } from './phones';
import { Simulation } from './Simulation';

test.each([1, 2, 3])(
  'under random network faults no match is lost, duplicated or resurrected (seed %d)',
  async seed => {
    const simulation = await Simulation.start(backend, seed, 3);
    for (let step = 0; step < 120; step++) await simulation.runStep();
    await simulation.expectConvergence();
  },
);
