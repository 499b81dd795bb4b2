import { createServiceContext } from "../serviceContext";
import type { Watch } from "./types";

export const [WatchContext, useWatch] = createServiceContext<Watch>("watch");
