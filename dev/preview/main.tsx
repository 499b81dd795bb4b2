import { createRoot } from "react-dom/client";

import { App } from "../../src/app/App";
import { startRuntime } from "../../src/app/startRuntime";
import { FakeWatch } from "../watch.fake";
import { Preview } from "./Preview";
import { readSavedData, writeSavedData } from "./savedData";

const watch = new FakeWatch(readSavedData());
watch.storage.afterChange = () => writeSavedData(watch.storage.snapshot());
// The app reads only as it starts, so this fault has to outlive a reload.
watch.storage.failsToRead = location.search === "?unreadable";

const runtime = startRuntime(watch);

createRoot(document.querySelector("main")!).render(
  <Preview watch={watch} store={runtime.store}>
    <App runtime={runtime} />
  </Preview>,
);
