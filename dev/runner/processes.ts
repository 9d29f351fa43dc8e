import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

const STOP_TIMEOUT_MS = 5000;
const START_TIMEOUT_MS = 180_000;

export interface ProcessOptions {
  name: string;
  command: string;
  args: string[];
  cwd: string;
  env: NodeJS.ProcessEnv;
  writeLog: (line: string) => void;
}

export interface RunningProcess {
  name: string;
  exited: Promise<unknown>;
  isRunning: () => boolean;
  stop: () => Promise<void>;
}

/** Starts a process in a group of its own, so that `stop` also ends its children. */
export function startProcess(options: ProcessOptions): RunningProcess {
  const { name, command, args, cwd, env, writeLog } = options;
  const child = spawn(command, args, { cwd, env, detached: true, stdio: 'pipe' });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => writeLog(`[${name}] ${line}`));
  }
  const exited = once(child, 'exit');
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  function signalGroup(signal: NodeJS.Signals) {
    if (child.pid !== undefined && isRunning()) {
      process.kill(-child.pid, signal);
    }
  }
  process.once('exit', () => signalGroup('SIGKILL'));

  async function stop() {
    signalGroup('SIGTERM');
    await Promise.race([exited, sleep(STOP_TIMEOUT_MS, undefined, { ref: false })]);
    signalGroup('SIGKILL');
  }

  return { name, exited, isRunning, stop };
}

export async function waitUntilServing(server: RunningProcess, url: string): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (server.isRunning() && Date.now() < deadline) {
    const response = await fetch(url).catch(() => undefined);
    if (response?.ok) {
      return;
    }
    await sleep(200);
  }
  throw new Error(`Process "${server.name}" did not start serving ${url}.`);
}
