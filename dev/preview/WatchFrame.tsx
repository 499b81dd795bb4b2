import { type ReactNode, useRef } from "react";

import type { FakeDevice } from "../device.fake";
import type { Scene } from "./scene";

const TAP_SLOP_PX = 16;

interface Props {
  scene: Scene;
  device: FakeDevice;
  children: ReactNode;
}

export function WatchFrame({ scene, device, children }: Props) {
  const { round, ...size } = scene.display;
  const pressedAtX = useRef(0);

  return (
    <div className={round ? "case round" : "case"}>
      <div
        data-testid="watch"
        className={scene.largeText ? "screen large-text" : "screen"}
        style={size}
        // A browser ends a mouse drag with a click. On a watch, a swipe is no tap.
        onPointerDownCapture={({ clientX }) => {
          pressedAtX.current = clientX;
        }}
        onClickCapture={(event) => {
          if (
            event.detail > 0 &&
            Math.abs(event.clientX - pressedAtX.current) > TAP_SLOP_PX
          ) {
            event.stopPropagation();
          }
        }}
      >
        {children}
        {!device.inFront && (
          <button className="screen-off" onClick={() => device.returnToApp()}>
            Click to return to the app
          </button>
        )}
      </div>
    </div>
  );
}
