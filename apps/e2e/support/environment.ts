import { existsSync } from "node:fs";
import path from "node:path";

function getVariable(name: string): string {
  const value = process.env[name];
  if (value === undefined) {
    throw new Error(`${name} is not set; run the tests with \`npm run test:e2e\``);
  }
  return value;
}

export const ROOT_DIRECTORY = path.resolve(__dirname, "../../..");
export const PYTHON_PATH = path.join(ROOT_DIRECTORY, "server/.venv/bin/python");

export const API_PORT = Number(getVariable("E2E_PORT"));
export const PREVIEW_PORT = API_PORT + 1;
export const SMTP_PORT = API_PORT + 2;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}/?apiPort=${API_PORT}`;

const databaseUrl = new URL(getVariable("DATABASE_URL"));
databaseUrl.pathname += "_e2e";
export const DATABASE_NAME = databaseUrl.pathname.slice(1);

/** The settings in which the tests' server differs from the development one. */
export const SERVER_ENVIRONMENT = {
  DATABASE_URL: databaseUrl.href,
  REDIS_URL: getVariable("REDIS_URL"),
  SMTP_PORT: String(SMTP_PORT),
  DOCUMENTS_DIRECTORY: path.join(ROOT_DIRECTORY, "var/e2e/documents"),
  MAIL_DIRECTORY: path.join(ROOT_DIRECTORY, "var/e2e/mail"),
};

export function findChromium(): string {
  const candidates = getVariable("PATH")
    .split(path.delimiter)
    .flatMap((directory) =>
      ["chromium", "chromium-browser", "google-chrome"].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (executablePath === undefined) {
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH in .env.");
  }
  return executablePath;
}
