import { wearWatch } from "../../../support/wearWatch";

it.each([
  ["the app becoming active is a return", ["change", "active"], 1],
  ["waking from ambient mode is a return", ["wake"], 1],
  ["going to the background is no return", ["change", "background"], 0],
])("%s", (_, event, returns) => {
  const { watch, emit } = wearWatch();
  const listener = jest.fn();
  watch.device.onReturn(listener);

  emit(...event);

  expect(listener).toHaveBeenCalledTimes(returns);
});

it("the back button is claimed, so that nothing else acts on it too", () => {
  const { watch, modules } = wearWatch();

  watch.device.onBackButton(() => {});

  const [, handler] = modules.backHandler.addEventListener.mock.lastCall;
  expect(handler()).toBe(true);
});

it("the system's languages come in the wearer's order", () => {
  expect(wearWatch().watch.device.languages()).toEqual(["fr", "en"]);
});

it.each([
  ["onLeave", ["change", "background"]],
  ["onDim", ["dim"]],
])("%s hears the native event %j", (method, event) => {
  const { watch, emit } = wearWatch();
  const listener = jest.fn();
  watch.device[method](listener);

  emit(...event);

  expect(listener).toHaveBeenCalledTimes(1);
});
