import { createStore } from "jotai";

import { createPersistence } from "../atoms/persistence";
import { servicesAtom } from "../atoms/servicesAtom";
import { languageAtom, systemLanguagesAtom } from "../atoms/settingsAtoms";
import { inFrontAtom } from "../atoms/shownAtom";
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
  const { device, haptics, notifier, ticker } = watch;
  const store = createStore();

  const translator = createTranslator(store.get(languageAtom));
  store.sub(languageAtom, () =>
    translator.changeLanguage(store.get(languageAtom)),
  );

  // The first to hear a tick, so that screens are held before it changes anything.
  // One that was on its way as the wearer returned must not hold them again.
  let lastReturn = 0;
  ticker.onTick(({ inFront, now }) =>
    store.set(inFrontAtom, inFront || now <= lastReturn),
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
    lastReturn = device.now();
    reminders.withdrawIfExpired(lastReturn);
    store.set(inFrontAtom, true);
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
