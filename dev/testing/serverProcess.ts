import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Environment } from '../../server/environment';

/** Starts a server in a Node process of its own, with only the given environment. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: Environment,
  onLog: (line: string) => void = () => undefined,
) {
  const child = spawn(process.execPath, nodeArguments, {
    env: environment as NodeJS.ProcessEnv,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const killWithParent = () => child.kill('SIGKILL');
  process.once('exit', killWithParent);
  const exitCode = once(child, 'close').then(([code]) => {
    process.off('exit', killWithParent);
    return code as number | null;
  });

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (line.endsWith('"msg":"listening"}'))
        resolve((JSON.parse(line) as { url: string }).url);
      onLog(line);
    });
    void exitCode.then(code =>
      reject(new Error(`The server exited with ${code}`)),
    );
  });

  return {
    url,
    port: Number(new URL(url).port),
    pid: child.pid,
    /** Gives the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
