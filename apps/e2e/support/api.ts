import type { APIRequestContext } from "@playwright/test";

import { API_URL } from "./environment";
import credentials from "../../../dev/seed/logins.json";

/** Starts a session outside the app and returns the headers that authenticate its requests. */
export async function createApiSession(
  request: APIRequestContext,
  login: keyof typeof credentials.logins,
  deviceName = "Moto G",
): Promise<Record<string, string>> {
  const data = { identifier: credentials.logins[login].cpf, password: credentials.password, deviceName };
  const { accessToken } = await (await request.post(`${API_URL}/auth/login`, { data })).json();
  return { Authorization: `Bearer ${accessToken}` };
}
