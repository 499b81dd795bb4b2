import { launch, launchInSession } from "../support/launch";

async function dimmedFor(seconds, app) {
  const leaveApp = jest.spyOn(app.watch.device, "leaveApp");
  app.watch.device.dimScreen();
  await app.pass(seconds);
  return leaveApp;
}

describe("behind a dimmed screen", () => {
  it("a session stays for 2 s", async () => {
    expect(await dimmedFor(2, await launchInSession())).not.toHaveBeenCalled();
  });

  it("a session steps back to the watch face after 3 s", async () => {
    expect(await dimmedFor(3, await launchInSession())).toHaveBeenCalledTimes(
      1,
    );
  });

  it("a session counts those seconds afresh after a look", async () => {
    const app = await launchInSession();
    await dimmedFor(2, app);

    app.watch.device.returnToApp();
    await app.pass(1);

    expect(await dimmedFor(2, app)).not.toHaveBeenCalled();
  });

  it("a paused session steps back at once", async () => {
    const app = await launchInSession();
    app.session.pause();

    expect(await dimmedFor(0, app)).toHaveBeenCalledTimes(1);
  });

  it("a capture stays, since its Save is to come", async () => {
    const app = await launch();
    await app.training.start({ side: "left", hand: "left" });

    expect(await dimmedFor(11, app)).not.toHaveBeenCalled();
  });
});
