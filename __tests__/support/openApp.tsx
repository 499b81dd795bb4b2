import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { App } from "../../src/app/App";
import { launch, promisesSettled, watchWith } from "./launch";

const SMALLEST_WATCH = {
  frame: { x: 0, y: 0, width: 192, height: 192 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** Does something to the app, and lets all that follows from it happen. */
export const happen = (action) =>
  act(async () => {
    await action();
    await promisesSettled();
  });

export const button = (name) => screen.getByRole("button", { name });

/** A wearer sees no word joiner, and one kind of space. */
export const asRead = (text) =>
  text.replaceAll("\u2060", "").replace(/\s+/g, " ");

export const tapAtOnce = (text) =>
  happen(() => fireEvent.press(screen.getByText(text, { normalizer: asRead })));

/** Lets JS timers run, while the watch's own clock stands still. */
export const wait = (ms) => happen(() => jest.advanceTimersByTime(ms));

const hesitate = () => wait(1000);

/** Taps each text in turn, too slowly for any two to be a double tap. */
export async function tap(...texts) {
  for (const text of texts) {
    await hesitate();
    await tapAtOnce(text);
  }
}

/** Two taps that both land before the screen has changed. */
export async function doubleTap(text) {
  await hesitate();
  await happen(() => {
    const target = screen.getByText(text);
    fireEvent.press(target);
    fireEvent.press(target);
  });
}

export const longPress = (slotKey) =>
  happen(() => fireGestureHandler(getByGestureTestId(`long-press-${slotKey}`)));

export const swipeRight = (translationX = 80) =>
  happen(() =>
    fireGestureHandler(getByGestureTestId("swipe-back"), [
      { state: State.ACTIVE },
      { state: State.END, translationX },
    ]),
  );

/** Starts the whole app on a fake watch, and shows it. */
export async function openApp(watch = watchWith()) {
  const services = await launch(watch);
  const app = {
    ...services,
    commits: 0,
    pressBack: () => happen(() => watch.device.pressBack()),
    comeBack: () => happen(() => watch.device.returnToApp()),

    async pass(seconds) {
      for (let second = 0; second < seconds; second++) {
        await happen(() => services.pass(1));
      }
    },

    destroyActivity() {
      watch.device.leaveApp();
      screen.unmount();
    },

    async createActivity() {
      render(
        <SafeAreaProvider initialMetrics={SMALLEST_WATCH}>
          <Profiler id="app" onRender={() => (app.commits += 1)}>
            <App runtime={services} />
          </Profiler>
        </SafeAreaProvider>,
      );
      await app.comeBack();
    },
  };
  await app.createActivity();
  return app;
}

export async function openInSession(watch = watchWith()) {
  const app = await openApp(watch);
  await tap("Start session");
  return app;
}

export async function openAtReminder(watch = watchWith()) {
  const app = await openInSession(watch);
  await app.pass(11);
  return app;
}

/** The texts on screen that match, from top to bottom. */
export const textsLike = (pattern) =>
  screen.getAllByText(pattern).map(({ props }) => asRead(props.children));
