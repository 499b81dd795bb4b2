import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../ui/Button";
import { roughly, useDurationFormat } from "../../../ui/durations";
import { spacing } from "../../../ui/spacing";
import { type Hold, poseOfHold } from "../logic/missedPose";

interface Props {
  offer: Hold;
}

export function MissedPoseOffer({ offer }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const duration = useDurationFormat();

  function ask() {
    const pose = poseOfHold(offer);
    if (pose) {
      navigation.navigate("MissedPose", { pose });
    }
  }

  return (
    <View style={styles.offer}>
      <Button
        tone="tonal"
        label={t("missed.offer")}
        detail={t("missed.held", { time: duration(roughly(offer.heldSec)) })}
        onPress={ask}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { paddingHorizontal: spacing.sm },
});
