import {
  MAX_MATCH_THRESHOLD,
  MIN_MATCH_THRESHOLD,
  type PostureTemplate,
} from "./PostureTemplate";
import type { Verdict } from "./ReminderEvent";

const FALSE_ALARM_STEP = 0.01;
const ACCURATE_STEP = 0.005;

/** A false alarm makes a template stricter, and an accurate one looser. */
export function tuneTemplate(
  template: PostureTemplate,
  verdict: Verdict,
): PostureTemplate {
  const { matchThreshold, accurateCount, falseCount } = template;
  return verdict === "false"
    ? {
        ...template,
        matchThreshold: inRange(matchThreshold + FALSE_ALARM_STEP),
        falseCount: falseCount + 1,
      }
    : {
        ...template,
        matchThreshold: inRange(matchThreshold - ACCURATE_STEP),
        accurateCount: accurateCount + 1,
      };
}

function inRange(threshold: number): number {
  const rounded = Math.round(threshold * 1000) / 1000;
  return Math.min(MAX_MATCH_THRESHOLD, Math.max(MIN_MATCH_THRESHOLD, rounded));
}
