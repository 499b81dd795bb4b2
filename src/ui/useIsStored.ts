import { useEffect, useState } from "react";

import { useServices } from "../atoms/servicesAtom";

/** Whether storage has taken `change`, so that a screen may say that it is done. */
export function useIsStored(change: unknown): boolean {
  const { data } = useServices();
  const [isStored, setStored] = useState(false);
  useEffect(() => {
    if (change !== undefined) {
      data.saveNow().then(setStored);
    }
    return () => setStored(false);
  }, [change, data]);
  return change !== undefined && isStored;
}
