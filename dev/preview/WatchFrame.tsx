import { type MouseEvent, type ReactNode, useRef } from "react";

import type { FakeDevice } from "../device.fake";
import type { Scene } from "./scene";

const TAP_SLOP_PX = 8;

interface Props {
  scene: Scene;
  device: FakeDevice;
  children: ReactNode;
}

export function WatchFrame({ scene, device, children }: Props) {
  const { round, ...size } = scene.display;
  const pressedAt = useRef({ x: 0, y: 0 });

  // A browser ends a swipe with a click. Android does not.
  function dropClickAfterSwipe(event: MouseEvent) {
    const { x, y } = pressedAt.current;
    const wasDragged =
      event.detail > 0 &&
      Math.hypot(event.clientX - x, event.clientY - y) > TAP_SLOP_PX;
    if (wasDragged) {
      event.stopPropagation();
    }
  }

  return (
    <div className={round ? "case round" : "case"}>
      <div
        data-testid="watch"
        className={scene.largeText ? "screen large-text" : "screen"}
        style={size}
        onPointerDownCapture={({ clientX: x, clientY: y }) => {
          pressedAt.current = { x, y };
        }}
        onClickCapture={dropClickAfterSwipe}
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
