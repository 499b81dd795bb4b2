import { promisesSettled } from "../../../support/launch";
import { wearWatch } from "../../../support/wearWatch";

const REMINDER = {
  id: "r1",
  labels: { accurate: "Accurate", false: "False alarm", dismiss: "Dismiss" },
  vibrate: true,
  channelName: "Reminders",
  lifetimeMs: 300_000,
};

function listening(options = {}) {
  const wear = wearWatch(options);
  const answers = [];
  wear.watch.notifier.onAnswer((id, answer) => answers.push([id, answer]));
  return { ...wear, answers };
}

describe("showing a reminder", () => {
  it("gives each button a URL that names the reminder and the answer", async () => {
    const { watch, modules } = wearWatch();

    await watch.notifier.show("Sidelong", "Adjust your posture.", REMINDER);

    expect(modules.alerts.show.mock.lastCall[0].buttons).toEqual([
      { label: "Accurate", url: "sidelong://reminder/r1/accurate" },
      { label: "False alarm", url: "sidelong://reminder/r1/false" },
      { label: "Dismiss", url: "sidelong://reminder/r1/dismiss" },
    ]);
  });

  it.each([
    ["Bedtime mode is on", { isInterruptionFilterOn: () => true }],
    ["its channel no longer vibrates", { isVibratingChannelMuted: () => true }],
    [
      "Android refuses it",
      { show: () => Promise.reject(new Error("refused")) },
    ],
  ])("fails when %s", async (_, alerts) => {
    await expect(
      wearWatch({ alerts }).watch.notifier.show("", "", REMINDER),
    ).rejects.toThrow();
  });
});

describe("the notification permission", () => {
  it.each([
    ["granted", "all is allowed", {}],
    [
      "denied",
      "the app's notifications are off",
      { areNotificationsEnabled: () => false },
    ],
    [
      "denied",
      "a reminder channel is blocked",
      { isReminderChannelBlocked: () => true },
    ],
  ])("is %s when %s", (permission, _, alerts) => {
    expect(wearWatch({ alerts }).watch.notifier.permission()).toBe(permission);
  });

  it("is asked for by its Android name", async () => {
    const { watch, modules } = wearWatch();

    await watch.notifier.requestPermission();

    expect(modules.permissions.request).toHaveBeenCalledWith(
      "android.permission.POST_NOTIFICATIONS",
    );
  });
});

describe("a button's answer", () => {
  it("is heard by a living activity", () => {
    const { emit, answers } = listening();

    emit("url", { url: "sidelong://reminder/r1/false" });

    expect(answers).toEqual([["r1", "false"]]);
  });

  it("is heard on a cold start", async () => {
    const { answers } = listening({
      initialUrl: "sidelong://reminder/r1/accurate",
    });

    await promisesSettled();

    expect(answers).toEqual([["r1", "accurate"]]);
  });

  it("is heard when it starts a new activity in a living process", async () => {
    const { modules, emit, answers } = listening();

    modules.linking.getInitialURL.mockResolvedValue(
      "sidelong://reminder/r1/dismiss",
    );
    emit("change", "active");
    await promisesSettled();

    expect(answers).toEqual([["r1", "dismiss"]]);
  });

  it("is not heard again each time its activity resumes", async () => {
    const { emit, answers } = listening({
      initialUrl: "sidelong://reminder/r1/accurate",
    });

    emit("change", "active");
    await promisesSettled();

    expect(answers).toHaveLength(1);
  });

  it.each([
    "sidelong://reminder/r1/maybe",
    "sidelong://reminder/false",
    "other://reminder/r1/false",
  ])("is not read from %s", (url) => {
    const { emit, answers } = listening();

    emit("url", { url });

    expect(answers).toEqual([]);
  });
});
