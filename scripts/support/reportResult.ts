/** Prints one line of a check or benchmark. A miss makes the process exit with 1. */
export function reportResult(isMet: boolean, description: string): void {
  console.log(`${isMet ? 'pass' : 'FAIL'}  ${description}`);
  if (!isMet) process.exitCode = 1;
}
