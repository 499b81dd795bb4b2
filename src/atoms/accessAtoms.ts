import { atom } from "jotai";

import type { Permission } from "../core/platform/types";

export type AccessKind = "motion" | "notifications";

/** "unasked" is not granted, but not yet refused on this launch either. */
export type Access = Permission | "unasked";

export const accessAtoms = {
  motion: atom<Access>("unasked"),
  notifications: atom<Access>("unasked"),
};
