import { useEffect } from "react";

import type { Unsubscribe } from "../core/platform/types";

/** Clears the route's `outcome` as the wearer moves on, so that its note shows once. */
export function useShownOnce(navigation: {
  addListener(event: "blur", listener: () => void): Unsubscribe;
  setParams(params: { outcome: undefined }): void;
}) {
  useEffect(
    () =>
      navigation.addListener("blur", () =>
        navigation.setParams({ outcome: undefined }),
      ),
    [navigation],
  );
}
