import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { PastSession } from "../../../models/Session";
import { totalOf } from "../../../models/sessionStats";
import { useDayAndTimeFormat } from "../../../ui/dateFormats";
import { Row } from "../../../ui/Row";

// A short first page opens at once, and keeps "Clear history" within reach.
const FIRST_PAGE = 7;
const NEXT_PAGES = 31;

const OUTCOME_COLORS = {
  completed: "success",
  ended_early: "primary",
  interrupted: "error",
} as const;

interface Props {
  /** Oldest first. */
  sessions: PastSession[];
  onOpen: (sessionId: string) => void;
}

export function SessionList({ sessions, onOpen }: Props) {
  const { t } = useTranslation();
  const dayAndTime = useDayAndTimeFormat();
  const [shown, setShown] = useState(FIRST_PAGE);
  const newestFirst = sessions.slice(-shown).reverse();

  return (
    <>
      {newestFirst.map((session) => (
        <Row
          key={session.id}
          title={dayAndTime(session.startedAt)}
          detail={t(`history.outcome.${session.state}`)}
          detailColor={OUTCOME_COLORS[session.state]}
          footnote={[
            t("history.reminders", { count: totalOf(session, "reminders") }),
            t("common.seconds", { value: totalOf(session, "matchedSec") }),
          ].join(" · ")}
          onPress={() => onOpen(session.id)}
        />
      ))}
      {sessions.length > shown && (
        <Row
          icon="more"
          title={t("history.showOlder")}
          onPress={() => setShown(shown + NEXT_PAGES)}
        />
      )}
    </>
  );
}
