import type { Answer } from "../../../models/ReminderEvent";

/** What an answer or an added pose changed, as two lines of the catalogue. */
export interface Acknowledgement {
  title: "stricter" | "looser" | "noted" | "dismissed" | "added" | "replaced";
  detail:
    "hushed" | "samePose" | "catchesMore" | "unchanged" | "countsNow" | null;
}

interface Outcome {
  /** Whether the template's threshold moved. It cannot at a limit, or once deleted. */
  tuned: boolean;
  /** Null for a reminder from another session. */
  hush: "hushed" | "samePose" | null;
}

export function acknowledgementOf(
  answer: Answer,
  { tuned, hush }: Outcome,
): Acknowledgement {
  switch (answer) {
    case "false":
      return { title: tuned ? "stricter" : "noted", detail: hush };
    case "accurate":
      return tuned
        ? { title: "looser", detail: "catchesMore" }
        : { title: "noted", detail: "unchanged" };
    case "dismiss":
      return { title: "dismissed", detail: "unchanged" };
  }
}
