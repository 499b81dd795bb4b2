import { atom } from "jotai";

export const loadStatusAtom = atom<"loading" | "ready" | "failed">("loading");

/** Whether a corrupt record was dropped on this launch. */
export const someUnreadableAtom = atom(false);

/** How many tries to save have failed since the last that worked. */
export const failedSavesAtom = atom(0);
