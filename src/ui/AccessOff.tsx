import { useTranslation } from "react-i18next";

import type { AccessKind } from "../atoms/accessAtoms";
import { useServices } from "../atoms/servicesAtom";
import { Button } from "./Button";
import { Note } from "./Note";

interface Props {
  kind: AccessKind;
}

export function AccessOff({ kind }: Props) {
  const { t } = useTranslation();
  return (
    <Note icon={kind === "motion" ? "alert" : "bellOff"}>
      {t(`access.${kind}Off`)}
    </Note>
  );
}

export function OpenSystemSettings() {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <Button
      label={t("access.openSettings")}
      tone="neutral"
      onPress={() => device.openSystemSettings()}
    />
  );
}
