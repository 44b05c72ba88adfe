export const API_PORT = Number(process.env.E2E_PORT ?? 8090);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const REDIS_URL = process.env.TEST_REDIS_URL ?? 'redis://localhost:6379/1';

// The run drops and recreates its database, so it uses a name of its own on the test server.
const databaseUrl = new URL(
  process.env.TEST_DATABASE_URL ?? 'postgres://localhost:5432/?sslmode=disable',
);
databaseUrl.pathname = `/dutyline_e2e_${API_PORT}`;
export const DATABASE_URL = databaseUrl.toString();
