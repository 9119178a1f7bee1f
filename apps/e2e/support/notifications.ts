import type { LocalNotification, NotificationPermission } from "@cotalume/mobile/src/device/notifications";
import { expect, type Page } from "@playwright/test";
import assert from "node:assert";

import { PREVIEW_URL } from "./environment";

/** Takes effect when the app is next opened. */
export async function setNotificationPermission(page: Page, permission: NotificationPermission): Promise<void> {
  await page.addInitScript((value) => localStorage.setItem("notifications:permission", value), permission);
}

async function findEarliestNotification(page: Page, body: RegExp): Promise<LocalNotification | undefined> {
  const json = await page.evaluate(() => localStorage.getItem("notifications:scheduled") ?? "[]");
  const notifications: LocalNotification[] = JSON.parse(json);
  return notifications
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .find((notification) => body.test(notification.body));
}

/** Waits until the preview has scheduled a matching notification, and returns the earliest one. */
export async function waitForNotification(page: Page, body: RegExp): Promise<LocalNotification> {
  await expect.poll(() => findEarliestNotification(page, body)).toBeDefined();
  const notification = await findEarliestNotification(page, body);
  assert(notification);
  return notification;
}

export async function launchFromNotification(page: Page, notification: LocalNotification): Promise<void> {
  await page.goto(`${PREVIEW_URL}&notificationId=${notification.id}`);
}
