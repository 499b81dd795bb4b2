import { useTranslation } from "react-i18next";

import { type Slot, slotKey } from "../../../models/Slot";
import { AccessOff } from "../../../ui/AccessOff";
import { Button } from "../../../ui/Button";
import { Caption } from "../../../ui/Caption";
import { FixedScreen } from "../../../ui/FixedScreen";
import { ListScreen } from "../../../ui/ListScreen";
import { Title } from "../../../ui/Title";
import { useAskForAccess } from "../../../ui/useAskForAccess";
import { SlotPictogram } from "./SlotPictogram";

interface Props {
  slot: Slot;
  onStart: () => void;
}

export function TrainingIntro({ slot, onStart }: Props) {
  const { t } = useTranslation();
  const motion = useAskForAccess("motion");
  const slotName = t(`slots.${slotKey(slot)}`);
  const start = {
    label: t("training.start"),
    disabled: motion !== "granted",
    onPress: onStart,
  };

  if (motion === "denied") {
    return (
      <ListScreen title={slotName}>
        <AccessOff kind="motion" />
        <Button {...start} />
      </ListScreen>
    );
  }
  return (
    <FixedScreen actions={<Button {...start} shape="edge" />}>
      <SlotPictogram slot={slot} size={44} />
      <Caption>{slotName}</Caption>
      <Title>{t("training.instructions")}</Title>
    </FixedScreen>
  );
}
