import { createHttpBackend } from '@dev/httpBackend';

import { findFreePort, startTestServer } from '../../scripts/support/testServerProcess';
import { backend } from './phones';
import { Simulation } from './Simulation';

const CRASH_TEST_TIMEOUT_MS = 600_000;

const testWithRealServer = process.env.CONTRACT_API_URL ? test : test.skip;

async function runSteps(simulation: Simulation, stepCount: number) {
  for (let step = 0; step < stepCount; step++) await simulation.runStep();
}

test.each([1, 2, 3])(
  'under random network faults no match is lost, duplicated or resurrected (seed %d)',
  async seed => {
    const simulation = await Simulation.start(backend, seed, 3);
    await runSteps(simulation, 120);
    await simulation.expectConvergence();
  },
);

testWithRealServer(
  '20 phones lose, duplicate and resurrect no match while the server is killed three times',
  async () => {
    const options = { port: await findFreePort(), databaseSuffix: '_crash' };
    let server = await startTestServer({ ...options, resetsDatabase: true });
    try {
      const simulations = await Promise.all(
        [1, 2, 3, 4, 5].map(seed => Simulation.start(createHttpBackend(server.apiUrl), seed, 4)),
      );
      for (let crashCount = 0; crashCount < 3; crashCount++) {
        const runs = simulations.map(simulation => runSteps(simulation, 30));
        // The other accounts' phones are still acting when the first account's have finished.
        await Promise.race(runs);
        await server.kill('SIGKILL');
        await Promise.all(runs);
        await Promise.all(simulations.map(simulation => runSteps(simulation, 10)));
        server = await startTestServer({ ...options, resetsDatabase: false });
      }
      await Promise.all(simulations.map(simulation => simulation.expectConvergence()));
    } finally {
      await server.kill('SIGKILL');
    }
  },
  CRASH_TEST_TIMEOUT_MS,
);
