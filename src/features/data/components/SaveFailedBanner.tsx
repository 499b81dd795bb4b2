import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { failedSavesAtom } from "../../../atoms/storageStatusAtoms";
import { Icon } from "../../../ui/Icon";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { colors } from "../../../ui/theme";
import { useTimeout } from "../../../ui/useTimeout";

const SHOWN_MS = 4000;

/** Caps whichever screen is open for a moment after each failed save. */
export function SaveFailedBanner() {
  const failures = useAtomValue(failedSavesAtom);
  return failures > 0 ? <Banner key={failures} /> : null;
}

function Banner() {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(true);
  useTimeout(() => setShown(false), SHOWN_MS);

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
