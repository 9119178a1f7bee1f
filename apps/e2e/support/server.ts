import { Redis } from "ioredis";
import { execFile } from "node:child_process";
import { mkdir, rm } from "node:fs/promises";
import { promisify } from "node:util";

import { restoreSnapshot } from "./database";
import { DATABASE_NAME, PYTHON_PATH, ROOT_DIRECTORY, SERVER_ENVIRONMENT } from "./environment";

/** Runs a back-office command in its own process and returns its output. */
export async function runBackOffice(...commandArguments: string[]): Promise<string> {
  const options = { cwd: ROOT_DIRECTORY, env: { ...process.env, ...SERVER_ENVIRONMENT } };
  const { stdout } = await promisify(execFile)(PYTHON_PATH, ["-m", "cotalume", ...commandArguments], options);
  return stdout;
}

async function clearRateLimits(): Promise<void> {
  const redis = new Redis(SERVER_ENVIRONMENT.REDIS_URL);
  const keys = await redis.keys(`${DATABASE_NAME}:limits*`);
  await Promise.all(keys.map((key) => redis.del(key)));
  await redis.quit();
}

export async function resetServer(): Promise<void> {
  await restoreSnapshot();
  await clearRateLimits();
  await rm(SERVER_ENVIRONMENT.MAIL_DIRECTORY, { recursive: true, force: true });
  await mkdir(SERVER_ENVIRONMENT.MAIL_DIRECTORY, { recursive: true });
}
