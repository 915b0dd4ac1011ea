import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs Jest with `variables` added to the environment, and resolves with its exit code. */
export async function runJest(
  jestArguments: string[],
  variables: Record<string, string>,
): Promise<number> {
  const jest = spawn(process.execPath, [require.resolve('jest/bin/jest'), ...jestArguments], {
    env: { ...process.env, ...variables },
    stdio: 'inherit',
  });
  const [exitCode] = await once(jest, 'exit');
  return exitCode ?? 1;
}
