import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { build, createServer, preview, type InlineConfig } from 'vite';

import { LOOPBACK_HOST } from '../node/nodeSockets';
import { createPreviewServerPlugin } from './previewServerPlugin';
import { createWorkletsPlugin } from './workletsPlugin';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');

// The `.web` extensions are for the libraries' own browser files. The project has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

function createViteConfig(rootDirectory: string, isDevelopment: boolean): InlineConfig {
  return {
    configFile: false,
    root: rootDirectory,
    cacheDir: path.join(PROJECT_DIRECTORY, 'node_modules/.vite'),
    define: { __DEV__: String(isDevelopment), global: 'globalThis' },
    plugins: [createWorkletsPlugin(), createPreviewServerPlugin()],
    resolve: {
      extensions: EXTENSIONS,
      tsconfigPaths: true,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    oxc: { jsx: { runtime: 'automatic' } },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, plugins: [createWorkletsPlugin()] },
    },
  };
}

export async function startDevelopmentServer(port: number): Promise<void> {
  const server = await createServer({
    ...createViteConfig(PREVIEW_DIRECTORY, true),
    server: { host: LOOPBACK_HOST, port, strictPort: true },
  });
  await server.listen();
  server.printUrls();
}

/** Builds the page in `rootDirectory` for production, and serves it on a free port. */
export async function startProductionServer(
  rootDirectory: string = PREVIEW_DIRECTORY,
): Promise<RunningServer> {
  const outDir = await mkdtemp(path.join(tmpdir(), 'scorelark-preview-'));
  const config: InlineConfig = {
    ...createViteConfig(rootDirectory, false),
    logLevel: 'error',
    build: { outDir },
    preview: { host: LOOPBACK_HOST, port: 0 },
  };
  await build(config);
  const server = await preview(config);
  return {
    url: server.resolvedUrls!.local[0]!,
    async close() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
