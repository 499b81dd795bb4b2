import { createStore } from "jotai";

import { clockAtom } from "../atoms/clockAtom";
import { createPersistence } from "../atoms/persistence";
import { servicesAtom } from "../atoms/servicesAtom";
import { languageAtom, systemLanguagesAtom } from "../atoms/settingsAtoms";
import { createTranslator } from "../core/i18n/translator";
import { createSensing } from "../core/platform/sensing";
import { createTimeouts } from "../core/platform/timeouts";
import type { Watch } from "../core/platform/types";
import { createAccessService } from "../features/access/services/accessService";
import { createTrainingService } from "../features/postures/services/trainingService";
import { createAlerter } from "../features/session/services/alerter";
import { createLearningService } from "../features/session/services/learningService";
import { createReminderService } from "../features/session/services/reminderService";
import { createSessionService } from "../features/session/services/sessionService";
import { createDataService } from "./dataService";
import { leaveWhenDimmed } from "./leaveWhenDimmed";

export type Runtime = ReturnType<typeof startRuntime>;

/** Builds all that outlives the React tree. Call it once a process. */
export function startRuntime(watch: Watch) {
  const { device, haptics, notifier } = watch;
  const store = createStore();

  const translator = createTranslator(store.get(languageAtom));
  store.sub(languageAtom, () =>
    translator.changeLanguage(store.get(languageAtom)),
  );

  const timeouts = createTimeouts(watch);
  const persistence = createPersistence(store, watch.storage, timeouts);
  const alerter = createAlerter(watch, translator, timeouts);
  // Without its wake lock the watch may sleep halfway through an alert or a write.
  const sensing = createSensing(watch, translator, timeouts, () =>
    Promise.all([alerter.settled(), persistence.flush()]),
  );

  const access = createAccessService(store, watch);
  const learning = createLearningService(store, device, timeouts);
  const reminders = createReminderService({
    store,
    watch,
    alerter,
    learning,
    timeouts,
  });
  const session = createSessionService({
    store,
    device,
    sensing,
    reminders,
    timeouts,
  });
  const training = createTrainingService(store, watch, sensing, timeouts);
  const data = createDataService({
    store,
    persistence,
    session,
    reminders,
    learning,
    training,
  });
  const services = {
    device,
    haptics,
    access,
    reminders,
    session,
    learning,
    training,
    data,
  };
  store.set(servicesAtom, services);

  /** Takes in whatever changed while nobody was looking. */
  function catchUp() {
    store.set(clockAtom, Date.now());
    store.set(systemLanguagesAtom, device.languages());
    access.refresh();
  }

  device.onReturn(catchUp);
  device.onReturn(persistence.flush);
  device.onLeave(persistence.flush);
  notifier.onAnswer((id, answer) =>
    data.whenReady(() => reminders.answer(id, answer)),
  );
  leaveWhenDimmed(store, watch);
  catchUp();
  data.open();

  return { ...services, watch, store, translator };
}
