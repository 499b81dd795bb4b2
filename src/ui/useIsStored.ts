import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";

import { useServices } from "../atoms/servicesAtom";
import { writeFailureAtom } from "../atoms/storageStatusAtoms";

/** Whether storage has taken `change`, so that a screen may say that it is done. */
export function useIsStored(change: unknown): boolean {
  const { data } = useServices();
  const failure = useAtomValue(writeFailureAtom);
  const [wasTried, setTried] = useState(false);
  useEffect(() => {
    if (change !== undefined) {
      data.saveNow().then(() => setTried(true));
    }
    return () => setTried(false);
  }, [change, data]);
  return change !== undefined && wasTried && !failure;
}
