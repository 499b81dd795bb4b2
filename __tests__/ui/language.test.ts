import { screen } from "@testing-library/react-native";

import { makeSession } from "../support/builders";
import { watchWith } from "../support/launch";
import { openApp, tap, wait } from "../support/openApp";

const januaryAt = (day, hour, minute) => new Date(2027, 0, day, hour, minute);
const sessionsOn = (day) => [
  makeSession({ startedAt: januaryAt(day, 22, 31).toISOString() }),
];

beforeEach(() => jest.setSystemTime(januaryAt(14, 23, 14)));

it("a change of the system's language is followed on return", async () => {
  const app = await openApp();

  app.watch.device.language = "zh";
  await app.comeBack();

  expect(screen.getByText("开始监测")).toBeVisible();
});

it("labels for a screen reader follow the language", async () => {
  await openApp(watchWith({ settings: { locale: "zh-Hans" } }));

  await tap("开始监测");

  expect(screen.getByLabelText("第 1 轮，共 3 轮，已进行 0:00")).toBeVisible();
});

it.each([
  ["Today, 22:31", "en", 14, "History"],
  ["Fri, 22:31", "en", 8, "History"],
  ["Jan 7, 22:31", "en", 7, "History"],
  ["Dec 31, 2026, 22:31", "en", 0, "History"],
  ["Jan 15, 22:31", "en", 15, "History"],
  ["周三 22:31", "zh-Hans", 13, "历史记录"],
  ["1月5日 22:31", "zh-Hans", 5, "历史记录"],
])("a session is dated %s in %s", async (text, locale, day, history) => {
  await openApp(watchWith({ settings: { locale }, sessions: sessionsOn(day) }));

  await tap(history);

  expect(screen.getByText(text)).toBeVisible();
});

describe("the time of day", () => {
  it("follows the watch's 12-hour clock", async () => {
    const watch = watchWith();
    watch.device.is24Hour = false;

    await openApp(watch);

    expect(screen.getByText("11:14 PM")).toBeVisible();
  });

  it("is right as soon as the watch wakes", async () => {
    const app = await openApp();

    jest.setSystemTime(januaryAt(15, 0, 5));
    await app.comeBack();

    expect(screen.getByText("00:05")).toBeVisible();
  });

  it("moves on each minute", async () => {
    await openApp();

    for (const time of ["23:15", "23:16"]) {
      await wait(60_000);
      expect(screen.getByText(time)).toBeVisible();
    }
  });
});
