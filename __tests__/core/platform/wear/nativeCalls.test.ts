import { wearWatch } from "../../../support/wearWatch";

const NOTICE = { channelName: "Session", title: "Sidelong", text: "Watching" };

/** Calls an adapter with one native method replaced by a spy that returns `result`. */
function callThrough(adapterPath, given, nativePath, result) {
  const { watch, modules } = wearWatch();
  const [module, nativeMethod] = nativePath.split(".");
  const [adapter, method] = adapterPath.split(".");
  const native = jest
    .spyOn(modules[module], nativeMethod)
    .mockReturnValue(result);
  return { native, returned: watch[adapter][method](...given) };
}

it.each([
  ["ticker.start", "monitor.start", [NOTICE, 660], [NOTICE, 660_000]],
  ["ticker.describe", "monitor.describe", [NOTICE], [NOTICE]],
  ["ticker.pause", "monitor.pause", [3600], [3_600_000]],
  ["ticker.stop", "monitor.stop", [], []],
  ["haptics.pulse", "alerts.pulse", [], [[0, 220, 120, 220]]],
  ["notifier.cancel", "alerts.cancel", [], []],
  ["device.openSystemSettings", "linking.openSettings", [], []],
  ["device.leaveApp", "backHandler.exitApp", [], []],
])("%s calls %s", (adapter, module, given, passedOn) => {
  expect(callThrough(adapter, given, module).native.mock.calls).toEqual([
    passedOn,
  ]);
});

it.each([
  ["device.now", "watch.elapsedRealtime"],
  ["device.randomUuid", "watch.randomUuid"],
  ["device.appVersion", "watch.versionName"],
  ["device.isScreenRound", "watch.isScreenRound"],
  ["device.isInFront", "watch.isInFront"],
  ["device.uses24HourClock", "localize.uses24HourClock"],
])("%s is what %s says", (adapter, module) => {
  expect(callThrough(adapter, [], module, "its answer").returned).toBe(
    "its answer",
  );
});

it("each cue has a vibration of its own", () => {
  const vibrations = ["reminder", "holdStill", "captured", "tryAgain"].map(
    (cue) =>
      String(
        callThrough("haptics.pulse", [cue], "alerts.pulse").native.mock
          .lastCall,
      ),
  );

  expect(new Set(vibrations).size).toBe(4);
});

it("notifier.show calls alerts.show", () => {
  const reminder = {
    id: "r1",
    labels: {},
    vibrate: true,
    channelName: "Reminders",
    lifetimeMs: 300_000,
  };

  const { native } = callThrough(
    "notifier.show",
    ["Title", "Body", reminder],
    "alerts.show",
  );

  expect(native.mock.lastCall[0]).toMatchObject({
    title: "Title",
    body: "Body",
    channelName: "Reminders",
    vibrate: true,
    vibration: [0, 220, 120, 220],
    timeoutMs: 300_000,
  });
});
