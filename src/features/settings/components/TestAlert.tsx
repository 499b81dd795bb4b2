import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useWatch } from "../../../core/platform/useWatch";
import { Note } from "../../../ui/Note";
import { Row } from "../../../ui/Row";

/** Makers differ in what Bedtime mode lets through, so the wearer can try it. */
export function TestAlert() {
  const { t } = useTranslation();
  const { haptics } = useWatch();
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
