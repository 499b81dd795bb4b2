import { isOverdue, NO_BACKLOG } from "../../../core/motion/backlog";
import type { PastSession, Session } from "../../../models/Session";
import { applySecond } from "./applySecond";
import {
  closeRecord,
  type LiveSession,
  markActive,
  type Moment,
} from "./liveSession";
import { ageOffer, endHold } from "./missedPose";
import { disarm } from "./timer";

export function pauseSession(before: LiveSession, moment: Moment): LiveSession {
  const live = dropBacklog(before);
  const record: Session = { ...live.record, state: "paused" };
  return markActive({ ...live, record, missed: endHold(live.missed) }, moment);
}

export function resumeSession(live: LiveSession, moment: Moment): LiveSession {
  const record: Session = { ...live.record, state: "running" };
  return markActive(
    {
      ...live,
      record,
      timer: disarm(live.timer),
      missed: ageOffer(live.missed, (moment.now - live.lastActive) / 1000),
      countedTo: moment.now,
    },
    moment,
  );
}

export function endEarly(live: LiveSession, moment: Moment): PastSession {
  return closeRecord(
    markActive(dropBacklog(live), moment).record,
    "ended_early",
  );
}

export function completeSession(live: LiveSession): PastSession {
  return closeRecord(dropBacklog(live).record, "completed");
}

/** Sensing stops. If the sensor was overdue, the seconds that it owes were silent. */
function dropBacklog(before: LiveSession): LiveSession {
  const silentSec = isOverdue(before.backlog) ? before.backlog.owedSec : 0;
  let live = { ...before, backlog: NO_BACKLOG };
  for (let second = 0; second < silentSec; second++) {
    live = applySecond(live, { state: "silent" }, 0).live;
  }
  return live;
}
