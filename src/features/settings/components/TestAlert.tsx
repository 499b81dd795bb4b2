import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/servicesAtom";
import { Note } from "../../../ui/Note";
import { Row } from "../../../ui/Row";

/** Makers differ in what Bedtime mode lets through, so the wearer can try it. */
export function TestAlert() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [wasTried, setTried] = useState(false);

  return (
    <>
      <Row
        icon="bellRing"
        title={t("settings.testAlert")}
        detail={t("settings.testAlertHint")}
        onPress={() => {
          haptics.pulse();
          setTried(true);
        }}
      />
      {wasTried && <Note>{t("settings.testAlertHelp")}</Note>}
    </>
  );
}
