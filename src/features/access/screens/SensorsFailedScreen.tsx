import { useTranslation } from "react-i18next";

import type { ScreenProps } from "../../../navigation/types";
import { Button } from "../../../ui/Button";
import { MessageScreen } from "../../../ui/MessageScreen";

export function SensorsFailedScreen({
  navigation,
}: ScreenProps<"SensorsFailed">) {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon="alert"
      iconColor="error"
      title={t("access.sensorsFailed")}
      detail={t("access.sensorsFailedHelp")}
    >
      <Button
        label={t("common.back")}
        shape="edge"
        onPress={navigation.goBack}
      />
    </MessageScreen>
  );
}
