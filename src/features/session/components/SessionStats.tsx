import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { eventsAtom } from "../../../atoms/historyAtoms";
import type { Verdict } from "../../../models/ReminderEvent";
import type { Session } from "../../../models/Session";
import { totalOf } from "../../../models/sessionStats";
import { Stat } from "../../../ui/Stat";

interface Props {
  session: Session;
}

export function SessionStats({ session }: Props) {
  const { t } = useTranslation();
  const events = useAtomValue(eventsAtom).filter(
    ({ sessionId }) => sessionId === session.id,
  );
  const count = (verdict: Verdict) =>
    events.filter(({ feedback }) => feedback === verdict).length;

  return (
    <>
      <Stat
        label={t("stats.reminders")}
        value={totalOf(session, "reminders")}
      />
      <Stat
        label={t("stats.accurate")}
        value={count("accurate")}
        color="success"
      />
      <Stat label={t("stats.false")} value={count("false")} color="error" />
      <Stat
        label={t("stats.matched")}
        value={t("common.seconds", { value: totalOf(session, "matchedSec") })}
        color="tertiary"
      />
    </>
  );
}
