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
import { InView } from "../../../ui/listLayout";
import { ListScreen } from "../../../ui/ListScreen";
import { Note } from "../../../ui/Note";
import { Row } from "../../../ui/Row";
import { useIsStored } from "../../../ui/useIsStored";
import { useShownOnce } from "../../../ui/useShownOnce";

export function SlotScreen({ navigation, route }: ScreenProps<"Slot">) {
  const { t } = useTranslation();
  const dayAndTime = useDayAndTimeFormat();
  const { slot, listOnly, outcome } = route.params;
  const templates = inSlot(useAtomValue(templatesAtom), slot);
  const hasLiveSession = useAtomValue(hasLiveSessionAtom);
  const isEmpty = templates.length === 0;
  const isFull = isSlotFull(templates, slot);
  const offersAdd = isEmpty || !listOnly;
  const isDeleted = useIsStored(outcome);
  useShownOnce(navigation);

  const rows = templates.map(({ id, createdAt }, index) => (
    <Row
      key={id}
      title={t("postures.template", { number: index + 1 })}
      detail={dayAndTime(createdAt)}
      trailing={<Icon name="delete" color="onSurfaceVariant" />}
      accessibilityHint={t("postures.deleteHint")}
      onPress={() =>
        navigation.navigate("DeleteTemplate", { slot, id, number: index + 1 })
      }
    />
  ));
  // The rest are numbered anew, so without this the list could look unchanged.
  if (outcome && isDeleted) {
    rows.splice(
      outcome.deleted - 1,
      0,
      <InView key="deleted">
        <Note icon="check" color="success">
          {t("postures.deleted", { left: templates.length })}
        </Note>
      </InView>,
    );
  }

  return (
    <ListScreen title={t(`slots.${slotKey(slot)}`)}>
      {offersAdd && (
        <Button
          icon="add"
          label={t("postures.add")}
          disabled={isFull || hasLiveSession}
          onPress={() => navigation.navigate("Training", { slot })}
        />
      )}
      {offersAdd && isFull && <Note>{t("postures.full")}</Note>}
      {offersAdd && hasLiveSession && <Note>{t("postures.sessionLive")}</Note>}
      <Caption>
        {isEmpty
          ? t("postures.empty")
          : t("postures.used", {
              used: templates.length,
              limit: MAX_TEMPLATES_PER_SLOT,
            })}
      </Caption>
      {rows}
    </ListScreen>
  );
}
