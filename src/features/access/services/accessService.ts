import type { Store } from "../../../atoms/store";
import type { Watch } from "../../../core/platform/types";
import { accessAtoms, type AccessKind } from "../atoms";

export type AccessService = ReturnType<typeof createAccessService>;

export function createAccessService(store: Store, watch: Watch) {
  const gates = { motion: watch.motion, notifications: watch.notifier };
  const requests: Partial<Record<AccessKind, Promise<unknown>>> = {};
  const answered = new Set<AccessKind>();

  function read(kind: AccessKind) {
    const permission = gates[kind].permission();
    const isUnasked = permission === "denied" && !answered.has(kind);
    store.set(accessAtoms[kind], isUnasked ? "unasked" : permission);
  }

  /** Asks for a missing permission, once a launch at most. */
  async function ask(kind: AccessKind) {
    if (gates[kind].permission() === "denied") {
      requests[kind] ??= gates[kind].requestPermission();
      // A request that fails is a refusal like any other.
      await Promise.allSettled([requests[kind]]);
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
