import { checkpointAtom, moveToHistoryAtom } from "../atoms/historyAtoms";
import type { Persistence } from "../atoms/persistence";
import { loadStatusAtom } from "../atoms/storageStatusAtoms";
import type { Store } from "../atoms/store";
import type { TrainingService } from "../features/postures/services/trainingService";
import { closeOrphan } from "../features/session/logic/interruption";
import type { ReminderService } from "../features/session/services/reminderService";
import type { SessionService } from "../features/session/services/sessionService";

interface Dependencies {
  store: Store;
  persistence: Persistence;
  session: SessionService;
  reminders: ReminderService;
  training: TrainingService;
}

export type DataService = ReturnType<typeof createDataService>;

/** Opens and deletes the wearer's data as a whole. */
export function createDataService({
  store,
  persistence,
  session,
  reminders,
  training,
}: Dependencies) {
  async function open() {
    try {
      await persistence.load();
    } catch {
      store.set(loadStatusAtom, "failed");
      return;
    }
    // A checkpoint in storage belongs to a session that has lost its process.
    const orphan = store.get(checkpointAtom);
    if (orphan) {
      store.set(moveToHistoryAtom, closeOrphan(orphan, Date.now()));
    }
    store.set(loadStatusAtom, "ready");
  }

  async function retry() {
    if (store.get(loadStatusAtom) === "failed") {
      store.set(loadStatusAtom, "loading");
      await open();
    }
  }

  /** Runs `action` once the data is open, which may be at once or after a Retry. */
  function whenReady(action: () => void) {
    if (store.get(loadStatusAtom) === "ready") {
      action();
      return;
    }
    const unsubscribe = store.sub(loadStatusAtom, () => {
      unsubscribe();
      whenReady(action);
    });
  }

  function deleteAll() {
    session.discard();
    training.discard();
    reminders.withdraw();
    persistence.wipe();
    store.set(loadStatusAtom, "ready");
  }

  return { open, retry, whenReady, deleteAll };
}
