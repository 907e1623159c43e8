/** A reason not to start that whoever runs the program can mend. */
export class StartupError extends Error {}

export function exitWithReason(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
