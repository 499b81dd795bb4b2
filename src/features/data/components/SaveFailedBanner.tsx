import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { writeFailureAtom } from "../../../atoms/storageStatusAtoms";
import type { WriteFailure } from "../../../core/storage/writer";
import { Text } from "../../../ui/Text";
import { colors } from "../../../ui/theme";
import { useHasWaited } from "../../../ui/useHasWaited";
import { useScreenShape } from "../../../ui/useScreenShape";

const SHOWN_MS = 4000;

/** Caps the screen for a moment after each failed write, where only the time is. */
export function SaveFailedBanner() {
  const failure = useAtomValue(writeFailureAtom);
  return failure && <Banner key={failure.tries} {...failure} />;
}

function Banner({ of }: WriteFailure) {
  const { t } = useTranslation();
  const { topMargin } = useScreenShape();

  return useHasWaited(SHOWN_MS) ? null : (
    <View
      accessible
      role="alert"
      aria-live="assertive"
      style={[styles.banner, { paddingTop: topMargin }]}
    >
      <Text variant="labelMedium" color="error" centered fixedSize>
        {t(`data.failed.${of}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.onError,
    pointerEvents: "none",
  },
});
