import { expect } from "@playwright/test";
import assert from "node:assert";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { SERVER_ENVIRONMENT } from "./environment";

interface RecordedEmail {
  recipient: string;
  subject: string;
  text: string;
  attachmentNames: string[];
}

function findLatestEmail(recipient: string, subject: RegExp): RecordedEmail | undefined {
  return readdirSync(SERVER_ENVIRONMENT.MAIL_DIRECTORY)
    .sort()
    .reverse()
    .map((name) => path.join(SERVER_ENVIRONMENT.MAIL_DIRECTORY, name, "summary.json"))
    .filter((summaryPath) => existsSync(summaryPath))
    .map((summaryPath): RecordedEmail => JSON.parse(readFileSync(summaryPath, "utf8")))
    .find((email) => email.recipient === recipient && subject.test(email.subject));
}

/** Waits until the SMTP sink has recorded a matching message, and returns the latest one. */
export async function waitForEmail(recipient: string, subject: RegExp): Promise<RecordedEmail> {
  await expect.poll(() => findLatestEmail(recipient, subject)).toBeDefined();
  const email = findLatestEmail(recipient, subject);
  assert(email);
  return email;
}

export async function waitForCode(recipient: string): Promise<string> {
  const { text } = await waitForEmail(recipient, /código de acesso/);
  const code = /\b\d{6}\b/.exec(text)?.[0];
  assert(code, `the message to recipient=${recipient} has no 6-digit code`);
  return code;
}
