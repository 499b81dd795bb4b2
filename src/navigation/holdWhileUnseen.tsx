import type { NavigationProp } from "@react-navigation/native";
import { Provider, useStore } from "jotai";
import { type PropsWithChildren, useState } from "react";

import { overlayAtom } from "../atoms/reminderAtoms";
import { useServices } from "../atoms/servicesAtom";
import type { Store } from "../atoms/store";
import type { Unsubscribe } from "../core/platform/types";
import type { Routes } from "./types";

// Ticks change atoms all night. Every screen reads atoms through these two
// providers, so nothing that is out of sight is drawn again.

interface Sight {
  isSeen(): boolean;
  /** Each subscribes to something that can end the time out of sight. */
  comebacks: ((listener: () => void) => Unsubscribe)[];
}

/** The same store, but it tells of changes only when they can be seen. */
function holdWhileUnseen(store: Store, { isSeen, comebacks }: Sight): Store {
  return {
    ...store,
    sub(source, redraw) {
      function redrawIfSeen() {
        if (isSeen()) {
          redraw();
        }
      }
      const stops = [
        store.sub(source, redrawIfSeen),
        ...comebacks.map((onComeback) => onComeback(redrawIfSeen)),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}

export function HoldWhileNotInFront({ children }: PropsWithChildren) {
  const store = useStore();
  const { device } = useServices();
  const [held] = useState(() =>
    holdWhileUnseen(store, {
      isSeen: device.isInFront,
      comebacks: [device.onReturn],
    }),
  );
  return <Provider store={held}>{children}</Provider>;
}

interface Props extends PropsWithChildren {
  navigation: NavigationProp<Routes>;
}

/** Holds a screen that lies beneath another, or beneath a reminder. */
export function HoldWhileCovered({ navigation, children }: Props) {
  const store = useStore();
  const [held] = useState(() =>
    holdWhileUnseen(store, {
      isSeen: () => navigation.isFocused() && !store.get(overlayAtom),
      comebacks: [
        (listener) => navigation.addListener("focus", listener),
        (listener) => store.sub(overlayAtom, listener),
      ],
    }),
  );
  return <Provider store={held}>{children}</Provider>;
}
