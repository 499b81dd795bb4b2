import { useAtomValue } from "jotai";
import { useEffect } from "react";

import {
  type Access,
  accessAtoms,
  type AccessKind,
} from "../atoms/accessAtoms";
import { useServices } from "../atoms/servicesAtom";

/** Opens the system's dialog with the screen, so that it shows no denial unasked. */
export function useAskForAccess(kind: AccessKind): Access {
  const { access } = useServices();
  useEffect(() => {
    access.ask(kind);
  }, [access, kind]);
  return useAtomValue(accessAtoms[kind]);
}
