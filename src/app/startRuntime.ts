import { createStore } from "jotai";

import { createPersistence } from "../atoms/persistence";
import { servicesAtom } from "../atoms/servicesAtom";
import { languageAtom, systemLanguagesAtom } from "../atoms/settingsAtoms";
import { createTranslator } from "../core/i18n/translator";
import { createSensing } from "../core/platform/sensing";
import type { Watch } from "../core/platform/types";
import { createAccessService } from "../features/access/services/accessService";
import { createTrainingService } from "../features/postures/services/trainingService";
import { createAlerter } from "../features/session/services/alerter";
import { createReminderService } from "../features/session/services/reminderService";
import { createSessionService } from "../features/session/services/sessionService";
import { createDataService } from "./dataService";

export type Runtime = ReturnType<typeof startRuntime>;

/** Builds all that outlives the React tree. Call it once a process. */
export function startRuntime(watch: Watch) {
  const { device, haptics, notifier } = watch;
  const store = createStore();

  const translator = createTranslator(store.get(languageAtom));
  store.sub(languageAtom, () =>
    translator.changeLanguage(store.get(languageAtom)),
  );

  const persistence = createPersistence(store, watch.storage);
  const sensing = createSensing(watch, translator);
  const access = createAccessService(store, watch);
  const reminders = createReminderService(
    store,
    watch,
    createAlerter(watch, translator),
  );
  const session = createSessionService({
    store,
    device,
    sensing,
    access,
    reminders,
    persistence,
  });
  const training = createTrainingService(store, watch, sensing);
  const data = createDataService({
    store,
    persistence,
    session,
    reminders,
    training,
  });

  /** Takes in whatever changed while nobody was looking. */
  function catchUp() {
    store.set(systemLanguagesAtom, device.languages());
    access.refresh();
    persistence.retryFailedWrites();
    session.endIfStale();
    training.endIfStale();
    reminders.withdrawIfExpired(device.now());
  }

  device.onReturn(catchUp);
  notifier.onAnswer((id, answer) =>
    data.whenReady(() => reminders.answer(id, answer)),
  );
  catchUp();
  data.open();

  const services = {
    device,
    haptics,
    access,
    reminders,
    session,
    training,
    data,
  };
  store.set(servicesAtom, services);
  return { ...services, watch, store, translator };
}
