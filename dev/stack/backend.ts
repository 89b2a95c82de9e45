/** The server side on loopback, for `npm run dev`, the tests and the benchmarks. */
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { LOOPBACK, ManagedProcess, reservePort } from './processes';

export const SERVER_DIRECTORY = resolve('server');
export const PYTHON = join(SERVER_DIRECTORY, '.venv/bin/python');

export type ServiceName = 'redis' | 'mail' | 'api' | 'worker';

export interface BackendOptions {
  /** Holds the database, the audio and one log per service. */
  dataDirectory: string;
  /** A missing port is chosen freely. */
  ports?: Partial<Record<'api' | 'redis' | 'smtp' | 'inbox', number>>;
  /** The services to start; all by default. */
  serviceNames?: ServiceName[];
  /** More `ALECRIM_` variables. */
  settings?: Record<string, string>;
}

export interface Backend {
  apiUrl: string;
  inboxUrl: string;
  redisUrl: string;
  dataDirectory: string;
  /** The environment of the server's processes, for running its other commands. */
  env: NodeJS.ProcessEnv;
  services: Record<ServiceName, ManagedProcess>;
  stop(): Promise<void>;
}

function readOrCreateSecretKey(dataDirectory: string): string {
  const path = join(dataDirectory, 'secret-key');
  if (!existsSync(path)) {
    writeFileSync(path, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(path, 'utf8');
}

export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { dataDirectory, ports = {}, serviceNames = ['redis', 'mail', 'api', 'worker'] } = options;
  const [apiPort, redisPort, smtpPort, inboxPort] = await Promise.all([
    reservePort(ports.api),
    reservePort(ports.redis),
    reservePort(ports.smtp),
    reservePort(ports.inbox),
  ]);
  mkdirSync(dataDirectory, { recursive: true });

  const apiUrl = `http://${LOOPBACK}:${apiPort}`;
  const redisUrl = `redis://${LOOPBACK}:${redisPort}/0`;
  const env = {
    ...process.env,
    PYTHONUNBUFFERED: '1',
    ALECRIM_DATABASE_URL: `sqlite:///${join(dataDirectory, 'alecrim.db')}`,
    ALECRIM_REDIS_URL: redisUrl,
    ALECRIM_SECRET_KEY: readOrCreateSecretKey(dataDirectory),
    ALECRIM_AUDIO_DIRECTORY: join(dataDirectory, 'audio'),
    ALECRIM_SMTP_URL: `smtp://${LOOPBACK}:${smtpPort}`,
    ALECRIM_PUBLIC_URL: apiUrl,
    ...options.settings,
  };
  const defineService = (name: ServiceName, command: string, argumentLine: string, port?: number) =>
    new ManagedProcess({
      command,
      args: argumentLine.split(' '),
      cwd: command === PYTHON ? SERVER_DIRECTORY : dataDirectory,
      env,
      port,
      logPath: join(dataDirectory, `${name}.log`),
    });
  const services = {
    redis: defineService(
      'redis',
      'redis-server',
      `--bind ${LOOPBACK} --port ${redisPort}`,
      redisPort,
    ),
    mail: defineService(
      'mail',
      resolve('node_modules/.bin/maildev'),
      `--ip ${LOOPBACK} --smtp ${smtpPort} --web-ip ${LOOPBACK} --web ${inboxPort} --mail-directory mail`,
      inboxPort,
    ),
    api: defineService(
      'api',
      PYTHON,
      `-m uvicorn --factory alecrim.main:create_app --host ${LOOPBACK} --port ${apiPort} --no-access-log --timeout-keep-alive 75`,
      apiPort,
    ),
    worker: defineService('worker', PYTHON, '-m dev.worker'),
  };

  execFileSync(PYTHON, ['-m', 'alembic', 'upgrade', 'head'], { cwd: SERVER_DIRECTORY, env });
  await Promise.all(serviceNames.map(name => services[name].start()));

  async function stop(): Promise<void> {
    // The worker waits for its broker while it shuts down, so Redis stops last.
    await Promise.all([services.worker.stop(), services.api.stop(), services.mail.stop()]);
    await services.redis.stop();
  }
  return {
    apiUrl,
    inboxUrl: `http://${LOOPBACK}:${inboxPort}`,
    redisUrl,
    dataDirectory,
    env,
    services,
    stop,
  };
}

/** An empty backend on free ports, whose data is deleted when it stops. */
export async function startTemporaryBackend(
  options: Omit<BackendOptions, 'dataDirectory'> = {},
): Promise<Backend> {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'alecrim-'));
  const settings = { ALECRIM_PASSWORD_HASH_ROUNDS: '4', ...options.settings };
  const backend = await startBackend({ ...options, dataDirectory, settings });
  return {
    ...backend,
    async stop() {
      await backend.stop();
      rmSync(dataDirectory, { recursive: true });
    },
  };
}
