import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/servicesAtom";
import type { ScreenProps } from "../../../navigation/types";
import { Caption } from "../../../ui/Caption";
import { ListScreen } from "../../../ui/ListScreen";
import { RetryButton } from "../../../ui/RetryButton";
import { Row } from "../../../ui/Row";

export function LoadFailedScreen({ navigation }: ScreenProps<"LoadFailed">) {
  const { t } = useTranslation();
  const { data } = useServices();
  return (
    <ListScreen title={t("data.loadFailed")}>
      <Caption>{t("data.loadFailedDetail")}</Caption>
      <RetryButton onRetry={data.retryLoad} />
      <Row
        destructive
        icon="delete"
        title={t("data.deleteAll")}
        onPress={() => navigation.navigate("DeleteAll")}
      />
    </ListScreen>
  );
}
