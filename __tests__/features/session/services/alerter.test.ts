import { WRISTS } from "../../../../dev/wrists";
import { changeSettingsAtom } from "../../../../src/atoms/settingsAtoms";
import { times } from "../../../support/builders";
import { launchInSession, watchWith } from "../../../support/launch";

/** A session with the screen off, whose notifier has the given fields. */
async function inBackground(alertStyle, notifier = {}) {
  const app = await launchInSession(
    watchWith({ settings: { alertStyle, rounds: 1 } }),
  );
  Object.assign(app.watch.notifier, notifier);
  app.watch.device.leaveApp();
  return app;
}

const alertsOf = ({ watch }) => ({
  pulses: watch.haptics.pulses,
  notifications: watch.notifier.calls.map(({ vibrate }) =>
    vibrate ? "vibrating" : "quiet",
  ),
});

describe("a reminder", () => {
  it.each(["haptic", "notification", "both"])(
    "in front, with the style %s, is one pulse",
    async (alertStyle) => {
      const app = await launchInSession(
        watchWith({ settings: { alertStyle } }),
      );

      await app.pass(15);

      expect(alertsOf(app)).toEqual({ pulses: 1, notifications: [] });
    },
  );

  it.each([
    ["haptic", { pulses: 1, notifications: [] }],
    ["notification", { pulses: 0, notifications: ["vibrating"] }],
    ["both", { pulses: 1, notifications: ["quiet"] }],
  ])(
    "not in front, with the style %s, gives %j",
    async (alertStyle, alerts) => {
      const app = await inBackground(alertStyle);

      await app.pass(15);

      expect(alertsOf(app)).toEqual(alerts);
    },
  );

  it.each(["notification", "both"])(
    "with the style %s but notifications denied is one pulse",
    async (alertStyle) => {
      const app = await inBackground(alertStyle, { access: "denied" });

      await app.pass(15);

      expect(alertsOf(app)).toEqual({ pulses: 1, notifications: [] });
    },
  );

  it.each([
    ["notification", "fails"],
    ["notification", "hangs"],
    ["both", "fails"],
    ["both", "hangs"],
  ])(
    "with the style %s pulses once when the notification %s",
    async (alertStyle, behaviour) => {
      const app = await inBackground(alertStyle, { behaviour });

      await app.pass(20);

      expect(app.watch.haptics.pulses).toBe(1);
    },
  );

  it("follows a change of style in mid-session", async () => {
    const app = await inBackground("haptic");

    app.store.set(changeSettingsAtom, { alertStyle: "notification" });
    await app.pass(11);

    expect(alertsOf(app).notifications).toEqual(["vibrating"]);
  });

  it("follows a change of language in mid-session", async () => {
    const app = await inBackground("both");

    app.store.set(changeSettingsAtom, { locale: "zh-Hans" });
    await app.pass(11);

    expect(app.watch.notifier.showing).toMatchObject({
      title: "翻个身",
      body: "请调整姿势。",
      labels: { accurate: "准确", false: "误报", dismiss: "忽略" },
    });
  });
});

describe("a notification that hangs", () => {
  it("is given 2 s before the pulse", async () => {
    const app = await inBackground("notification", { behaviour: "hangs" });

    await app.pass(11 + 1);
    expect(app.watch.haptics.pulses).toBe(0);

    await app.pass(1);
    expect(app.watch.haptics.pulses).toBe(1);
  });

  it("is cancelled, so that it cannot buzz late", async () => {
    const app = await inBackground("notification", {
      behaviour: "hangs",
      cancel: jest.fn(),
    });

    await app.pass(13);

    expect(app.watch.notifier.cancel).toHaveBeenCalledTimes(1);
  });

  it("on the plan's last second still ends in a pulse before the service stops", async () => {
    const app = await inBackground("notification", { behaviour: "hangs" });
    app.watch.motion.play([...times(5890, WRISTS.other), WRISTS["left/left"]]);

    await app.pass(602);

    expect(app.watch).toMatchObject({
      haptics: { pulses: 1 },
      ticker: { state: "stopped" },
    });
  });
});
