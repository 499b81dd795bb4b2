import { type ReactNode, useEffect, useReducer, useState } from "react";

import type { Store } from "../../src/atoms/store";
import type { FakeWatch } from "../watch.fake";
import { Alerts } from "./Alerts";
import { NextStep } from "./NextStep";
import { Panel } from "./Panel";
import { DISPLAYS, type Scene } from "./scene";
import { WatchFrame } from "./WatchFrame";

const POLL_MS = 100;

interface Props {
  watch: FakeWatch;
  store: Store;
  /** The app. It is made by the caller, so redrawing the panel leaves it alone. */
  children: ReactNode;
}

export function Preview({ watch, store, children }: Props) {
  const [scene, setScene] = useState<Scene>({
    display: DISPLAYS["Round 192"],
    largeText: false,
    speed: 1,
    wrist: "left/left",
  });

  useEffect(() => {
    const clock = setInterval(() => watch.passSecond(), 1000 / scene.speed);
    return () => clearInterval(clock);
  }, [watch, scene.speed]);

  // The fakes are plain objects that announce nothing, so the page polls them.
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const poll = setInterval(redraw, POLL_MS);
    return () => clearInterval(poll);
  }, []);

  return (
    <>
      <section className="stage">
        <h1>Sidelong 翻个身</h1>
        <NextStep store={store} />
        <WatchFrame scene={scene} device={watch.device}>
          {children}
        </WatchFrame>
        <p>Scroll to turn the crown. Drag right to go back.</p>
        <Alerts watch={watch} />
      </section>
      <Panel
        watch={watch}
        scene={scene}
        onChange={(change) => setScene({ ...scene, ...change })}
      />
    </>
  );
}
