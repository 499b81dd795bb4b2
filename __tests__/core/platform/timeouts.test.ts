import { FakeWatch } from "../../../dev/watch.fake";
import { createTimeouts } from "../../../src/core/platform/timeouts";

function startedFor(delayMs) {
  const watch = new FakeWatch();
  const onEnd = jest.fn();
  const timeout = createTimeouts(watch).create(onEnd);
  timeout.start(delayMs);
  return { watch, timeout, onEnd };
}

const CLOCKS = {
  "its JS timer": (_, ms) => jest.advanceTimersByTime(ms),
  "a tick": ({ device, ticker }, ms) => {
    device.clockMs += ms;
    ticker.emit({ now: device.now() });
  },
  "a return": ({ device }, ms) => {
    device.clockMs += ms;
    device.returnToApp();
  },
};

describe.each(Object.entries(CLOCKS))("on %s, a time-out", (_, pass) => {
  it("does not end a moment early", () => {
    const { watch, onEnd } = startedFor(2000);

    pass(watch, 1999);

    expect(onEnd).not.toHaveBeenCalled();
  });

  it("ends once when it is due", () => {
    const { watch, onEnd } = startedFor(2000);

    pass(watch, 2000);
    expect(onEnd).toHaveBeenCalledTimes(1);

    Object.values(CLOCKS).forEach((passMore) => passMore(watch, 2000));
    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  it("does not end once cancelled", () => {
    const { watch, timeout, onEnd } = startedFor(2000);

    timeout.cancel();
    pass(watch, 2000);

    expect(onEnd).not.toHaveBeenCalled();
  });

  it("forgets its old time when started again", () => {
    const { watch, timeout, onEnd } = startedFor(2000);

    timeout.start(3000);
    pass(watch, 2000);

    expect(onEnd).not.toHaveBeenCalled();
  });
});
