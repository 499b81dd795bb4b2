import { launch, launchInSession, promisesSettled } from "../../support/launch";

const SLOT = { side: "right", hand: "left" };

/** Makes the service's next start wait until it is told how it went. */
function holdNextStart({ ticker }) {
  const start = ticker.start.bind(ticker);
  const outcome = {};
  const told = new Promise((succeed, fail) =>
    Object.assign(outcome, { succeed, fail }),
  );
  jest
    .spyOn(ticker, "start")
    .mockImplementationOnce((...request) => told.then(() => start(...request)));
  return outcome;
}

it("a capture begun while a session is starting leaves the session its sensors", async () => {
  const app = await launch();
  const { succeed } = holdNextStart(app.watch);
  app.session.start();

  await app.training.start(SLOT);
  succeed();
  await app.pass(40);

  expect(app.live().record.rounds).toMatchObject([{ elapsedSec: 40 }]);
});

it("a session does not take the sensors from a capture", async () => {
  const app = await launch();
  await app.training.start(SLOT);

  await app.session.start();

  expect(app.live()).toBeNull();
});

it("a first start that fails late leaves the second its sensors", async () => {
  const app = await launch();
  const { fail } = holdNextStart(app.watch);
  const first = app.training.start(SLOT);
  app.training.discard();
  await app.training.start(SLOT);

  fail(new Error("Too late"));
  await first;
  await app.pass(1);

  expect(app.watch.ticker.state).toBe("ticking");
});

it("a service that starts after it was released is stopped", async () => {
  const app = await launch();
  const { succeed } = holdNextStart(app.watch);
  app.training.start(SLOT);
  app.training.discard();
  await promisesSettled();

  succeed();
  await promisesSettled();

  expect(app.watch.ticker.state).toBe("stopped");
});

it("a service that resumes after its time-out is paused again", async () => {
  const app = await launchInSession();
  app.session.pause();
  const { succeed } = holdNextStart(app.watch);
  const resuming = app.session.resume();
  jest.advanceTimersByTime(10_000);
  await expect(resuming).rejects.toThrow();
  await promisesSettled();

  succeed();
  await promisesSettled();

  expect(app.watch.ticker.state).toBe("paused");
});

it("leaving Training does not release a session's sensors", async () => {
  const app = await launchInSession();

  app.training.discard();
  await app.pass(1);

  expect(app.watch.ticker.state).toBe("ticking");
});

it("the ongoing notice is not posted again while it stays the same", async () => {
  const app = await launchInSession();
  const describeAgain = jest.spyOn(app.watch.ticker, "describe");

  await app.pass(30);

  expect(describeAgain).not.toHaveBeenCalled();
});
