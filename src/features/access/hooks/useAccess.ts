import { useAtomValue } from "jotai";
import { useEffect } from "react";

import { createServiceContext } from "../../../core/serviceContext";
import { type Access, accessAtoms, type AccessKind } from "../atoms";
import type { AccessService } from "../services/accessService";

const [AccessContext, useAccessService] =
  createServiceContext<AccessService>("access service");

export { AccessContext };

/** Asks for a permission as a screen opens, so that it shows no denial unasked. */
export function useAccess(kind: AccessKind): Access {
  const access = useAccessService();
  useEffect(() => {
    access.ask(kind);
  }, [access, kind]);
  return useAtomValue(accessAtoms[kind]);
}
