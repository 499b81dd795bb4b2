import { isOverdue } from "../../../core/motion/backlog";
import type { LiveSession } from "./liveSession";
import { isResting } from "./rest";
import { disarm } from "./timer";

/** What Session's label says. */
export function statusOf({ record, rest, timer, backlog }: LiveSession) {
  if (record.state === "paused") {
    return "paused";
  }
  if (isResting(rest)) {
    return "resting";
  }
  // The timer waits for late samples, but the label must not claim that they come.
  return isOverdue(backlog) && timer.status !== "offWrist"
    ? disarm(timer).status
    : timer.status;
}
