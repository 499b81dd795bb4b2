import { atom } from "jotai";

import type { WriteFailure } from "../core/storage/writer";

export const loadStatusAtom = atom<"loading" | "ready" | "failed">("loading");

/** Whether a corrupt record was dropped on this launch. */
export const someUnreadableAtom = atom(false);

/** Set for as long as writes fail. */
export const writeFailureAtom = atom<WriteFailure | null>(null);
