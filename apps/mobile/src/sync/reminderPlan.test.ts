import { planReminders } from "./reminderPlan";

const NOW = Date.parse("2027-01-08T15:00:00Z");
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

function buildMessage(id, fireAt) {
  return { id, fireAt, expiresAt: fireAt + 3 * DAY_MS, title: "title", body: "body", data: { quotaId: "quota-id" } };
}

function buildPlan(messages, state = {}) {
  return planReminders(messages, { records: [], scheduledIds: [], now: NOW, ...state });
}

const futureMessage = buildMessage("future", NOW + DAY_MS);
const lateMessage = buildMessage("late", NOW - DAY_MS);

test("a future reminder is scheduled at its fire time", () => {
  expect(buildPlan([futureMessage]).notifications).toMatchObject([{ id: "future", triggerAt: NOW + DAY_MS }]);
});

test("a passed fire time is scheduled a minute after the sync", () => {
  expect(buildPlan([lateMessage]).notifications).toMatchObject([{ id: "late", triggerAt: NOW + MINUTE_MS }]);
});

test("another sync within that minute does not postpone it", () => {
  const { records } = buildPlan([lateMessage]);

  const plan = buildPlan([lateMessage], { records, now: NOW + 30_000 });

  expect(plan.notifications).toMatchObject([{ triggerAt: NOW + MINUTE_MS }]);
});

test.each([futureMessage, lateMessage])("the $id reminder is not scheduled again after it fires", (message) => {
  const { records } = buildPlan([message]);

  expect(buildPlan([message], { records, now: NOW + DAY_MS }).notifications).toEqual([]);
});

test("turning a fired reminder off and on does not repeat it", () => {
  const now = NOW + 2 * MINUTE_MS;
  const { records } = buildPlan([], { records: buildPlan([lateMessage]).records, now });

  expect(buildPlan([lateMessage], { records, now }).notifications).toEqual([]);
});

test.each([-1_000, 10 * MINUTE_MS])("an undelivered notification is left alone %d ms after its time", (offset) => {
  const { records } = buildPlan([futureMessage]);

  const plan = buildPlan([futureMessage], { records, scheduledIds: ["future"], now: futureMessage.fireAt + offset });

  expect(plan).toMatchObject({ obsoleteIds: [], notifications: [] });
});

test("a rescheduled event is reminded again", () => {
  const { records } = buildPlan([lateMessage]);

  const plan = buildPlan([buildMessage("late", NOW + 5 * DAY_MS)], { records, now: NOW + DAY_MS });

  expect(plan.notifications).toMatchObject([{ id: "late", triggerAt: NOW + 5 * DAY_MS }]);
});

test("a reminder that would fire at its expiry is not scheduled", () => {
  expect(buildPlan([lateMessage], { now: lateMessage.expiresAt - MINUTE_MS }).notifications).toEqual([]);
});

test("an expired reminder's record is dropped", () => {
  const { records } = buildPlan([lateMessage]);

  expect(buildPlan([lateMessage], { records, now: lateMessage.expiresAt })).toMatchObject({
    notifications: [],
    records: [],
  });
});

test("only obsolete notifications are cancelled", () => {
  expect(buildPlan([futureMessage], { scheduledIds: ["future", "paid"] }).obsoleteIds).toEqual(["paid"]);
});

test("only the earliest 64 reminders are scheduled", () => {
  const messages = Array.from({ length: 70 }, (_, index) => buildMessage(`due:${index}`, NOW + (index + 1) * DAY_MS));
  const expectedIds = messages.slice(0, 64).map(({ id }) => id);

  expect(buildPlan(messages.reverse()).notifications.map(({ id }) => id)).toEqual(expectedIds);
});
