import { createNanoEvents } from "nanoevents";

import { version } from "../package.json";
import type { Device } from "../src/core/platform/types";

export class FakeDevice implements Device {
  private events = createNanoEvents();
  clockMs = 1_000_000;
  inFront = true;
  dimmed = false;
  worn = true;
  round = true;
  language = "en";
  is24Hour = true;
  timesSettingsOpened = 0;

  now = () => this.clockMs;
  randomUuid = () => crypto.randomUUID();
  appVersion = () => version;
  isScreenRound = () => this.round;
  isInFront = () => this.inFront;
  languages = () => [this.language];
  uses24HourClock = () => this.is24Hour;
  onBackButton = (listener: () => void) => this.events.on("back", listener);
  onReturn = (listener: () => void) => this.events.on("return", listener);
  onDim = (listener: () => void) => this.events.on("dim", listener);
  onLeave = (listener: () => void) => this.events.on("leave", listener);

  openSystemSettings() {
    this.timesSettingsOpened += 1;
    this.leaveApp();
  }

  leaveApp() {
    this.inFront = false;
    this.dimmed = false;
    this.events.emit("leave");
  }

  returnToApp() {
    this.inFront = true;
    this.dimmed = false;
    this.events.emit("return");
  }

  dimScreen() {
    this.inFront = false;
    this.dimmed = true;
    this.events.emit("dim");
  }

  pressBack() {
    this.events.emit("back");
  }
}
