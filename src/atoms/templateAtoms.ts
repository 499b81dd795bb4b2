import { atom } from "jotai";

import type { PostureTemplate } from "../models/PostureTemplate";
import { hasLiveSessionAtom } from "./historyAtoms";

/** Oldest first. */
export const templatesAtom = atom<PostureTemplate[]>([]);

export const deleteTemplateAtom = atom(null, (get, set, templateId: string) => {
  set(
    templatesAtom,
    get(templatesAtom).filter(({ id }) => id !== templateId),
  );
});

/** A session must keep something to match. */
export const canDeleteTemplateAtom = atom(
  (get) => !get(hasLiveSessionAtom) || get(templatesAtom).length > 1,
);
