import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { hasLiveSessionAtom } from "../../../atoms/historyAtoms";
import { templatesAtom } from "../../../atoms/templateAtoms";
import {
  isSlotFull,
  MAX_TEMPLATES_PER_SLOT,
} from "../../../models/PostureTemplate";
import { inSlot, slotKey } from "../../../models/Slot";
import type { ScreenProps } from "../../../navigation/types";
import { Button } from "../../../ui/Button";
import { Caption } from "../../../ui/Caption";
import { useDayAndTimeFormat } from "../../../ui/dateFormats";
import { Icon } from "../../../ui/Icon";
import { ListScreen } from "../../../ui/ListScreen";
import { Note } from "../../../ui/Note";
import { Row } from "../../../ui/Row";

export function SlotScreen({ navigation, route }: ScreenProps<"Slot">) {
  const { t } = useTranslation();
  const dayAndTime = useDayAndTimeFormat();
  const { slot, listOnly } = route.params;
  const templates = inSlot(useAtomValue(templatesAtom), slot);
  const hasLiveSession = useAtomValue(hasLiveSessionAtom);
  const isEmpty = templates.length === 0;
  const isFull = isSlotFull(templates, slot);

  return (
    <ListScreen title={t(`slots.${slotKey(slot)}`)}>
      {(isEmpty || !listOnly) && (
        <>
          <Button
            icon="add"
            label={t("postures.add")}
            disabled={isFull || hasLiveSession}
            onPress={() => navigation.navigate("Training", { slot })}
          />
          {isFull && <Note>{t("postures.full")}</Note>}
          {hasLiveSession && <Note>{t("postures.sessionLive")}</Note>}
        </>
      )}
      <Caption>
        {isEmpty
          ? t("postures.empty")
          : t("postures.used", {
              used: templates.length,
              limit: MAX_TEMPLATES_PER_SLOT,
            })}
      </Caption>
      {templates.map(({ id, createdAt }, index) => (
        <Row
          key={id}
          title={t("postures.template", { number: index + 1 })}
          detail={dayAndTime(createdAt)}
          trailing={<Icon name="delete" color="onSurfaceVariant" />}
          accessibilityHint={t("postures.deleteHint")}
          onPress={() =>
            navigation.navigate("DeleteTemplate", { id, number: index + 1 })
          }
        />
      ))}
    </ListScreen>
  );
}
