import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { hasLiveSessionAtom } from "../../../atoms/historyAtoms";
import { templatesAtom } from "../../../atoms/templateAtoms";
import {
  inSlot,
  isSameSlot,
  type Slot,
  slotKey,
  SLOTS,
} from "../../../models/Slot";
import type { ScreenProps } from "../../../navigation/types";
import { Caption } from "../../../ui/Caption";
import { InView } from "../../../ui/listLayout";
import { ListScreen } from "../../../ui/ListScreen";
import { Note } from "../../../ui/Note";
import { useShownOnce } from "../../../ui/useShownOnce";
import { StartSession } from "../../session/components/StartSession";
import { SlotRow } from "../components/SlotRow";

export function PosturesScreen({ navigation, route }: ScreenProps<"Postures">) {
  const { t } = useTranslation();
  const templates = useAtomValue(templatesAtom);
  const hasLiveSession = useAtomValue(hasLiveSessionAtom);
  const { savedIn = null, outcome } = route.params ?? {};
  useShownOnce(navigation);

  function rowOf(slot: Slot) {
    const count = inSlot(templates, slot).length;
    const opens = count === 0 && !hasLiveSession ? "Training" : "Slot";
    return (
      <SlotRow
        key={slotKey(slot)}
        slot={slot}
        templates={count}
        onPress={() => navigation.navigate(opens, { slot })}
        onLongPress={() =>
          navigation.navigate("Slot", { slot, listOnly: true })
        }
      />
    );
  }

  const afterSave = (
    <InView key="afterSave">
      {outcome && <Note>{t("postures.nearDuplicate")}</Note>}
      <StartSession />
    </InView>
  );

  return (
    <ListScreen title={t("postures.title")}>
      <Caption>{t("postures.legend")}</Caption>
      {SLOTS.flatMap((slot) => [
        rowOf(slot),
        isSameSlot(slot, savedIn) && afterSave,
      ])}
    </ListScreen>
  );
}
