/** Serves the browser preview, with `/api` forwarded to the backend. */
import { resolve } from 'node:path';
import { LOOPBACK, reservePort } from './processes';

const configFile = resolve('dev/preview/vite.config.mts');

export interface Preview {
  url: string;
  stop(): Promise<void>;
}

function createServerOptions(apiUrl: string, port: number) {
  const proxy = {
    '/api': { target: apiUrl, ws: true, rewrite: (path: string) => path.replace(/^\/api/, '') },
  };
  return { host: LOOPBACK, port, strictPort: true, proxy };
}

/** Reloads when a source file changes. */
export async function startLivePreview(apiUrl: string, port: number): Promise<Preview> {
  const { createServer } = await import('vite');
  const server = await createServer({ configFile, server: createServerOptions(apiUrl, port) });
  await server.listen();
  return { url: `http://${LOOPBACK}:${port}`, stop: () => server.close() };
}

/** Builds the preview once into `outputDirectory`, so that pages load fast. */
export async function startBuiltPreview(apiUrl: string, outputDirectory: string): Promise<Preview> {
  const { build, preview } = await import('vite');
  const config = { configFile, logLevel: 'silent', build: { outDir: outputDirectory } } as const;
  await build(config);
  const port = await reservePort();
  const server = await preview({ ...config, preview: createServerOptions(apiUrl, port) });
  return { url: `http://${LOOPBACK}:${port}`, stop: () => server.close() };
}
