import { useStore } from "jotai";
import { useTranslation } from "react-i18next";

import { eventsAtom } from "../../../atoms/historyAtoms";
import { useHoldBackReminder } from "../../../atoms/reminderAtoms";
import { useServices } from "../../../atoms/servicesAtom";
import { templatesAtom } from "../../../atoms/templateAtoms";
import { inSlot, type Slot, slotKey, SLOTS } from "../../../models/Slot";
import type { ScreenProps } from "../../../navigation/types";
import { ListScreen } from "../../../ui/ListScreen";
import { Row } from "../../../ui/Row";
import { SlotPictogram } from "../../../ui/SlotPictogram";
import { templateToReplace } from "../logic/missedPose";

export function MissedPoseScreen({
  navigation,
  route,
}: ScreenProps<"MissedPose">) {
  const { t } = useTranslation();
  const { learning } = useServices();
  const store = useStore();
  const { pose } = route.params;
  useHoldBackReminder();

  function choose(slot: Slot) {
    const templates = store.get(templatesAtom);
    const replaced = templateToReplace(slot, templates, store.get(eventsAtom));
    if (replaced) {
      const number = inSlot(templates, slot).indexOf(replaced) + 1;
      navigation.navigate("ReplaceTemplate", {
        pose,
        slot,
        id: replaced.id,
        number,
      });
    } else {
      learning.addMissedPose(slot, pose);
      navigation.goBack();
    }
  }

  return (
    <ListScreen title={t("missed.question")}>
      {SLOTS.map((slot) => (
        <Row
          key={slotKey(slot)}
          leading={<SlotPictogram slot={slot} size={36} />}
          title={t(`postures.side.${slot.side}`)}
          detail={t(`postures.phoneHand.${slot.hand}`)}
          onPress={() => choose(slot)}
        />
      ))}
    </ListScreen>
  );
}
