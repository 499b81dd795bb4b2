import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { templatesAtom } from "../../../atoms/templateAtoms";
import { inSlot, SLOTS } from "../../../models/Slot";
import { Caption } from "../../../ui/Caption";
import { ListScreen } from "../../../ui/ListScreen";
import { MessageScreen } from "../../../ui/MessageScreen";
import { TemplateCard } from "../components/TemplateCard";

export function DiagnosticsScreen() {
  const { t } = useTranslation();
  const templates = useAtomValue(templatesAtom);

  if (templates.length === 0) {
    return (
      <MessageScreen
        icon="tune"
        title={t("diagnostics.empty")}
        detail={t("diagnostics.emptyHint")}
      />
    );
  }
  return (
    <ListScreen title={t("diagnostics.title")}>
      {SLOTS.flatMap((slot) =>
        inSlot(templates, slot).map((template, index) => (
          <TemplateCard
            key={template.id}
            template={template}
            number={index + 1}
          />
        )),
      )}
      <Caption>{t("diagnostics.explanation")}</Caption>
    </ListScreen>
  );
}
