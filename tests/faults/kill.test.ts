import { createTemporaryDirectory } from '../support/testCore';
import { createKillRunner } from './killRounds';

const ROUND_COUNT = 4;

test('the library is intact after each kill of the driver', async () => {
  const runRound = createKillRunner(createTemporaryDirectory(), 1);
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++)
    await expect(runRound()).resolves.toHaveProperty('outcome');
});
