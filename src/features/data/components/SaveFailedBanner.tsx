import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { writeFailureAtom } from "../../../atoms/storageStatusAtoms";
import { Icon } from "../../../ui/Icon";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { colors } from "../../../ui/theme";
import { useHasWaited } from "../../../ui/useHasWaited";

const SHOWN_MS = 4000;

/** Caps whichever screen is open for a moment after each failed save. */
export function SaveFailedBanner() {
  const failure = useAtomValue(writeFailureAtom);
  return failure && <Banner key={failure.tries} />;
}

function Banner() {
  const { t } = useTranslation();
  const isShown = !useHasWaited(SHOWN_MS);

  return isShown ? (
    <View accessible role="alert" aria-live="assertive" style={styles.banner}>
      <Icon name="alert" color="error" size={16} />
      <Text variant="titleSmall" color="error" centered>
        {t("data.saveFailed")}
      </Text>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    alignItems: "center",
    gap: 2,
    paddingVertical: spacing.sm,
    backgroundColor: colors.onError,
    pointerEvents: "none",
  },
});
