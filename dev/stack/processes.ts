import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { connect, createServer, type AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

export const LOOPBACK = '127.0.0.1';

const START_TIMEOUT_MILLISECONDS = 120_000;
const STOP_TIMEOUT_MILLISECONDS = 5000;

/** Resolves to `port`, or to a free port when it is 0. Rejects when the port is in use. */
export async function reservePort(port = 0): Promise<number> {
  const server = createServer().listen(port, LOOPBACK);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

async function isPortOpen(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export interface ProcessOptions {
  command: string;
  args: string[];
  logPath: string;
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  /** The process counts as started once it accepts connections here. */
  port?: number;
}

/** A child process in its own process group, which can be stopped and started again. */
export class ManagedProcess {
  private child: ChildProcess | null = null;
  private readonly killOnExit = () => this.sendSignal('SIGKILL');

  constructor(private readonly options: ProcessOptions) {}

  async start(): Promise<void> {
    const { command, args, logPath, cwd, env, port } = this.options;
    const log = openSync(logPath, 'a');
    this.child = spawn(command, args, { cwd, env, detached: true, stdio: ['ignore', log, log] });
    closeSync(log);
    process.on('exit', this.killOnExit);

    const deadline = Date.now() + START_TIMEOUT_MILLISECONDS;
    while (port !== undefined && !(await isPortOpen(port))) {
      if (!this.isRunning() || Date.now() > deadline) {
        throw new Error(
          `${command} did not open port ${port}:\n${readFileSync(logPath, 'utf8').slice(-2000)}`,
        );
      }
      await delay(50);
    }
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (this.child && this.isRunning()) {
      const exit = once(this.child, 'exit');
      const timer = setTimeout(this.killOnExit, STOP_TIMEOUT_MILLISECONDS);
      this.sendSignal(signal);
      await exit;
      clearTimeout(timer);
    }
    process.off('exit', this.killOnExit);
  }

  private isRunning(): boolean {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }

  private sendSignal(signal: NodeJS.Signals): void {
    if (this.child?.pid && this.isRunning()) {
      process.kill(-this.child.pid, signal);
    }
  }
}
