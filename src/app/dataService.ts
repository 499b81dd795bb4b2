import { resetModelAtom } from "../atoms/feedbackAtoms";
import { clearHistoryAtom } from "../atoms/historyAtoms";
import type { Persistence } from "../atoms/persistence";
import { loadStatusAtom } from "../atoms/storageStatusAtoms";
import type { Store } from "../atoms/store";
import {
  canDeleteTemplateAtom,
  deleteTemplateAtom,
} from "../atoms/templateAtoms";
import { ENTITIES } from "../core/storage/format";
import type { TrainingService } from "../features/postures/services/trainingService";
import type { LearningService } from "../features/session/services/learningService";
import type { ReminderService } from "../features/session/services/reminderService";
import type { SessionService } from "../features/session/services/sessionService";

interface Dependencies {
  store: Store;
  persistence: Persistence;
  session: SessionService;
  reminders: ReminderService;
  learning: LearningService;
  training: TrainingService;
}

/** Opens and erases the wearer's data, which concerns every feature at once. */
export function createDataService({
  store,
  persistence,
  session,
  reminders,
  learning,
  training,
}: Dependencies) {
  function open() {
    whenReady(session.endOrphan);
    persistence.load();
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

  function deleteTemplate(id: string) {
    if (store.get(canDeleteTemplateAtom)) {
      store.set(deleteTemplateAtom, id);
      persistence.erased(["templates"]);
    }
  }

  function resetModel() {
    store.set(resetModelAtom);
    learning.forgetHushed();
    persistence.erased(["templates", "events"]);
  }

  function clearHistory() {
    store.set(clearHistoryAtom);
    // Unreadable records go too, whichever key holds them.
    persistence.erased(ENTITIES);
  }

  function deleteAll() {
    persistence.wipe();
    session.discard();
    training.discard();
    reminders.withdraw();
  }

  return {
    open,
    whenReady,
    retryLoad: persistence.load,
    saveNow: persistence.flush,
    deleteTemplate,
    resetModel,
    clearHistory,
    deleteAll,
  };
}
