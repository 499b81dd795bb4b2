import { accessAtoms, type AccessKind } from "../../../atoms/accessAtoms";
import type { Store } from "../../../atoms/store";
import type { Watch } from "../../../core/platform/types";

export function createAccessService(store: Store, watch: Watch) {
  const gates = { motion: watch.motion, notifications: watch.notifier };
  const requests: Partial<Record<AccessKind, Promise<void>>> = {};
  const answered = new Set<AccessKind>();

  function read(kind: AccessKind) {
    const permission = gates[kind].permission();
    const isUnasked = permission === "denied" && !answered.has(kind);
    store.set(accessAtoms[kind], isUnasked ? "unasked" : permission);
  }

  /**
   * Ends on an answer, a failure or the wearer's return: Android never answers
   * a request whose activity it destroyed while the dialog was up.
   */
  function request(kind: AccessKind) {
    return new Promise<void>((resolve) => {
      const stopWaiting = watch.device.onReturn(finish);
      function finish() {
        stopWaiting();
        resolve();
      }
      gates[kind].requestPermission().then(finish, finish);
    });
  }

  /** Asks for a missing permission, once a launch at most. */
  async function ask(kind: AccessKind) {
    if (gates[kind].permission() === "denied") {
      requests[kind] ??= request(kind);
      await requests[kind];
    }
    answered.add(kind);
    read(kind);
  }

  function refresh() {
    read("motion");
    read("notifications");
  }

  return { ask, refresh };
}
