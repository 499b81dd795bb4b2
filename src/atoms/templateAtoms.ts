import { atom } from "jotai";

import type { PostureTemplate } from "../models/PostureTemplate";

/** Oldest first. */
export const templatesAtom = atom<PostureTemplate[]>([]);

export const deleteTemplateAtom = atom(null, (get, set, templateId: string) => {
  set(
    templatesAtom,
    get(templatesAtom).filter(({ id }) => id !== templateId),
  );
});
