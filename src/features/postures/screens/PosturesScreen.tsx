import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { templatesAtom } from "../../../atoms/templateAtoms";
import { inSlot, slotKey, SLOTS } from "../../../models/Slot";
import type { ScreenProps } from "../../../navigation/types";
import { ListScreen } from "../../../ui/ListScreen";
import { Note } from "../../../ui/Note";
import { SlotRow } from "../components/SlotRow";

export function PosturesScreen({ navigation, route }: ScreenProps<"Postures">) {
  const { t } = useTranslation();
  const templates = useAtomValue(templatesAtom);
  const nearDuplicate = templates.find(
    ({ id }) => id === route.params?.nearDuplicateId,
  );

  return (
    // A new key returns the list to its top, where the note is.
    <ListScreen key={nearDuplicate?.id} title={t("postures.title")}>
      {nearDuplicate && <Note>{t("postures.nearDuplicate")}</Note>}
      {SLOTS.map((slot) => (
        <SlotRow
          key={slotKey(slot)}
          slot={slot}
          templates={inSlot(templates, slot).length}
          onPress={() => navigation.navigate("Slot", { slot })}
          onLongPress={() =>
            navigation.navigate("Slot", { slot, listOnly: true })
          }
        />
      ))}
    </ListScreen>
  );
}
