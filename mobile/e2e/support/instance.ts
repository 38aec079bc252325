import path from 'node:path';

const instanceNumber = Number(process.env.HAHLO_INSTANCE ?? 0);
const apiPort = 8200 + instanceNumber;

function replaceUrlPath(url: string, pathname: string) {
  return Object.assign(new URL(url), { pathname }).href;
}

/** The resources of one test run. Runs with different HAHLO_INSTANCE numbers share none. */
export const instance = {
  appPort: 8100 + instanceNumber,
  apiPort,
  apiUrl: `http://localhost:${apiPort}`,
  databaseUrl: replaceUrlPath(
    process.env.DATABASE_URL ?? 'postgres://hahlo:hahlo@localhost:5432/?sslmode=disable',
    `/hahlo_e2e_${instanceNumber}`,
  ),
  redisUrl: replaceUrlPath(
    process.env.REDIS_URL ?? 'redis://localhost:6379',
    `/${instanceNumber + 1}`,
  ),
  /** Relative to mobile/dev. */
  bundleDirectory: `dist/${instanceNumber}`,
  outputDirectory: path.resolve(__dirname, '../../../test-results', String(instanceNumber)),
};
