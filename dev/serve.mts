import { parseArgs } from 'node:util';
import { build, createServer, preview } from 'vite';
import { startDevServer } from './server/devServer';

// `--built` serves a production build of the page, for the browser tests and benchmarks.
const { values } = parseArgs({ options: { built: { type: 'boolean' } } });
const configFile = `${import.meta.dirname}/vite.config.mts`;
const api = await startDevServer({ databaseUrl: process.env.DATABASE_URL });
const listenOptions = {
  proxy: {
    '/api/': {
      target: api.url,
      rewrite: (path: string) => path.replace('/api', ''),
    },
  },
  host: '127.0.0.1',
  port: Number(process.env.DEV_PORT ?? 5173),
  strictPort: true,
};

if (values.built) {
  await build({ configFile, logLevel: 'error' });
  await preview({ configFile, preview: listenOptions });
} else {
  const server = await createServer({ configFile, server: listenOptions });
  await server.listen();
}
console.log(
  `Khanak is running at http://${listenOptions.host}:${listenOptions.port}`
);
console.log(
  api.storeKind === 'postgres'
    ? 'Sync server: PostgreSQL at DATABASE_URL'
    : 'Sync server: in-memory stand-in (set DATABASE_URL to use PostgreSQL)'
);
