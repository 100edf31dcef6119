import { spawn } from 'node:child_process';
import { once } from 'node:events';

const cleanUps = [];
let ending;

/** Registers work to finish before this process ends, by Ctrl-C or otherwise. */
export const beforeEnd = (cleanUp) => cleanUps.push(cleanUp);

export function end(exitCode) {
  ending ??= Promise.all(cleanUps.map((cleanUp) => cleanUp())).finally(() =>
    process.exit(exitCode),
  );
  return ending;
}

/** Runs a command in this terminal, ends it with this process, and gives its exit code. */
export async function run(command, args, options) {
  const child = spawn(command, args, { stdio: ['ignore', 'inherit', 'inherit'], ...options });
  const exited = once(child, 'exit');
  beforeEnd(() => child.kill('SIGINT') && exited);
  const [exitCode] = await exited;
  return exitCode ?? 1;
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => end(130));

process.on('uncaughtException', (error) => {
  if (!ending) console.error(error.message);
  end(1);
});
