import { useAtomValue } from "jotai";

import { shownPastSessionsAtom } from "../../../atoms/historyAtoms";

export function usePastSession(sessionId: string) {
  return useAtomValue(shownPastSessionsAtom).find(({ id }) => id === sessionId);
}
