// Kills the headless driver at random moments of a mixed workload, and checks the library after each kill.
// Usage: npm run test:kill -- [--rounds 200] [--seed NUMBER]
import { randomInt } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod/v3';
import { createKillRunner, type RoundResult } from '../tests/faults/killRounds';

const optionsSchema = z.object({
  rounds: z.coerce.number().int().positive().default(200),
  seed: z.coerce
    .number()
    .int()
    .default(() => randomInt(1_000_000)),
});

async function runKillRounds(): Promise<void> {
  const { values } = parseArgs({ options: { rounds: { type: 'string' }, seed: { type: 'string' } } });
  const { rounds: roundCount, seed } = optionsSchema.parse(values);
  const directory = mkdtempSync(join(tmpdir(), 'tagnook-kill-'));
  console.log(`seed=${seed} directory=${directory} (kept after a failure)`);
  const runRound = createKillRunner(directory, seed);
  const countsByCommand: Record<string, Record<RoundResult['outcome'], number>> = {};
  for (let roundNumber = 1; roundNumber <= roundCount; roundNumber++) {
    const { command, outcome } = await runRound();
    (countsByCommand[command] ??= { unchanged: 0, applied: 0, confirmed: 0 })[outcome]++;
    console.log(`round=${roundNumber} command=${command} outcome=${outcome}`);
  }
  console.table(countsByCommand);
  console.log(`The library was intact after each of ${roundCount} kills.`);
  rmSync(directory, { recursive: true });
}

runKillRounds().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
