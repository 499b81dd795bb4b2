import net from "node:net";

import { screen } from "@testing-library/react-native";

import { FakeWatch } from "../../dev/watch.fake";
import { WRISTS } from "../../dev/wrists";
import { makeSession, times } from "../support/builders";
import { heldTemplate, watchWith } from "../support/launch";
import {
  button,
  openApp,
  openAtReminder,
  openInSession,
  tap,
} from "../support/openApp";

const startCapture = () =>
  tap("I understand", "Postures", "Left side / right hand", "Start");

it("1. Start gating: a fresh install shows the notice, then a disabled Start with its hint", async () => {
  await openApp(new FakeWatch());
  expect(screen.getByText("Not a medical device.")).toBeVisible();

  await tap("I understand");

  expect(button("Start session")).toBeDisabled();
  expect(screen.getByText("Train at least one posture")).toBeVisible();
});

it("2. Rejecting a moving capture: it says so and saves nothing", async () => {
  const app = await openApp(new FakeWatch());
  await startCapture();

  app.watch.motion.hold(WRISTS.moving);
  await app.pass(11);

  expect(screen.getByText("Too much movement, try again")).toBeVisible();
  expect(await app.saved("templates")).toEqual([]);
});

it("3. Saving a capture: the slot is trained and Start is enabled", async () => {
  const app = await openApp(new FakeWatch());
  await startCapture();

  await app.pass(11);
  await tap("Save");

  expect(button("Left side / right hand")).toHaveTextContent(/Trained · 1/);
  await app.pressBack();
  expect(button("Start session")).toBeEnabled();
});

it("4. Reminder at threshold: the watch pulses after 10 matched seconds", async () => {
  const app = await openAtReminder();

  const [session] = await app.saved("sessions");
  expect(app.watch.haptics.pulses).toBe(1);
  expect(session.rounds).toMatchObject([{ matchedSec: 10, reminders: 1 }]);
});

it("5. Pausing on movement: the reminder waits for 4 more matched seconds", async () => {
  const app = await openInSession();
  await app.pass(1 + 6);

  app.watch.motion.play([...times(50, WRISTS.moving), WRISTS["left/left"]]);
  await app.pass(5);
  expect(screen.getByText("Paused – moving")).toBeVisible();

  await app.pass(1 + 3);
  expect(app.watch.haptics.pulses).toBe(0);
  await app.pass(1);
  expect(app.watch.haptics.pulses).toBe(1);
});

it("6. False-alarm feedback: History shows a threshold of 0.94 and one false entry", async () => {
  const app = await openAtReminder();

  await tap("False alarm");

  await app.pressBack();
  await tap("History", "0 accurate, 1 false");
  expect(screen.getByLabelText("Threshold 0.94")).toBeVisible();
  expect(screen.getByLabelText("False alarms 1")).toBeVisible();
});

it("7. Threshold ceiling: a template at 0.98 stays there", async () => {
  const app = await openAtReminder(
    watchWith({ templates: [heldTemplate({ matchThreshold: 0.98 })] }),
  );

  await tap("False alarm");

  expect(await app.saved("templates")).toMatchObject([
    { matchThreshold: 0.98, falseCount: 1 },
  ]);
});

it("8. Plan completion: one round ends in a Summary of 1/1 and a completed session", async () => {
  const app = await openInSession(watchWith({ settings: { rounds: 1 } }));

  app.watch.motion.hold(WRISTS.other);
  await app.pass(600);

  expect(screen.getByText("1/1 rounds")).toBeVisible();
  expect(await app.saved("sessions")).toMatchObject([{ state: "completed" }]);
});

it("9. Notifications denied: Settings shows haptic only, with a note", async () => {
  const watch = watchWith();
  watch.notifier.access = "denied";
  await openApp(watch);

  await tap("Settings");

  expect(button("Alert style")).toHaveTextContent(/Haptic only/);
  expect(
    screen.getByText("Notifications are off, so alerts are haptic only."),
  ).toBeVisible();
});

describe("10. Language switch: without a restart, Chinese replaces the English", () => {
  const SLOT = "左侧卧 / 左手";
  const englishTexts = () =>
    screen.queryAllByText(/^[^\p{Script=Han}]*[a-z][^\p{Script=Han}]*$/u);

  async function switchedToChinese() {
    const app = await openApp(watchWith({ sessions: [makeSession()] }));
    await tap("Settings", "Language", "简体中文");
    await app.pressBack();
    return app;
  }

  it.each([
    ["Home", []],
    ["Postures", ["姿势"]],
    ["Training", ["姿势", SLOT, "添加模板"]],
    ["Session", ["开始监测"]],
    ["Summary", ["开始监测", "结束", "结束"]],
    ["History", ["历史记录"]],
    ["a session's detail", ["历史记录", "已完成"]],
    ["Diagnostics", ["历史记录", "识别详情"]],
    ["Settings", ["设置"]],
    ["About", ["关于"]],
  ])("on %s", async (_, taps) => {
    await switchedToChinese();

    await tap(...taps);

    expect(englishTexts()).toHaveLength(0);
  });

  it("on the reminder", async () => {
    const app = await switchedToChinese();

    await tap("开始监测");
    await app.pass(11);

    expect(screen.getByText("请调整姿势。")).toBeVisible();
    expect(englishTexts()).toHaveLength(0);
  });
});

it("11. Delete all data: the notice returns and History is empty", async () => {
  await openApp(watchWith({ sessions: [makeSession()] }));

  await tap("Settings", "Delete all data", "Delete");

  await tap("I understand", "History");
  expect(screen.getByText("No sessions yet.")).toBeVisible();
});

it("12. Offline use: training and a session work with no network call and no error", async () => {
  const network = jest.fn(() => {
    throw new Error("Airplane mode");
  });
  Object.assign(global, {
    fetch: network,
    XMLHttpRequest: network,
    WebSocket: network,
  });
  const socket = jest
    .spyOn(net.Socket.prototype, "connect")
    .mockImplementation(network);
  const app = await openApp(new FakeWatch());

  await startCapture();
  await app.pass(11);
  await tap("Save");
  await app.pressBack();
  await tap("Start session");
  await app.pass(31);
  await tap("Accurate", "End", "End");
  socket.mockRestore();

  expect(screen.getByLabelText("Accurate 1")).toBeVisible();
  expect(screen.queryByRole("alert")).toBeNull();
  expect(network).not.toHaveBeenCalled();
});
