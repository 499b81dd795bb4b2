import type { Permission } from "../src/core/platform/types";

/** A runtime permission, and the wearer who answers its dialog. */
export class FakePermissionGate {
  access: Permission = "granted";
  grantsWhenAsked = false;
  timesAsked = 0;

  permission() {
    return this.access;
  }

  async requestPermission() {
    this.timesAsked += 1;
    if (this.grantsWhenAsked) {
      this.access = "granted";
    }
  }
}
