import { useSetAtom } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Answer } from "../../../models/ReminderEvent";
import { Button } from "../../../ui/Button";
import { ButtonRow } from "../../../ui/ButtonRow";
import { useTimeFormat } from "../../../ui/dateFormats";
import { FixedScreen } from "../../../ui/FixedScreen";
import { Icon } from "../../../ui/Icon";
import { Ornament } from "../../../ui/Ornament";
import { spacing } from "../../../ui/spacing";
import { guardTapsAtom } from "../../../ui/tapGuard";
import { Text } from "../../../ui/Text";
import { colors } from "../../../ui/theme";

/** A tap this soon after it appears was meant for the screen beneath. */
const TOO_SOON_MS = 500;

interface Props {
  at: Date;
  isOld: boolean;
  onAnswer: (answer: Answer) => void;
}

export function ReminderOverlay({ at, isOld, onAnswer }: Props) {
  const { t } = useTranslation();
  const timeOfDay = useTimeFormat();

  const guardTaps = useSetAtom(guardTapsAtom);
  useEffect(() => guardTaps(TOO_SOON_MS), [guardTaps]);

  const giving = (answer: Answer) => ({
    label: t(`reminder.answers.${answer}`),
    onPress: () => onAnswer(answer),
  });

  const buttons = (
    <>
      <ButtonRow>
        <Button {...giving("accurate")} shape="compact" tone="reminder" />
        <Button {...giving("false")} shape="compact" tone="neutral" />
      </ButtonRow>
      <Button {...giving("dismiss")} shape="edge" tone="quiet" />
    </>
  );

  return (
    <View collapsable={false} aria-live="assertive" style={styles.overlay}>
      <FixedScreen actions={buttons}>
        {isOld ? (
          <Text variant="bodySmall" color="onSurfaceVariant" fixedSize>
            {t("reminder.at", { time: timeOfDay(at) })}
          </Text>
        ) : (
          <Ornament maxSize={20}>
            {(size) => <Icon name="vibrate" color="tertiary" size={size} />}
          </Ornament>
        )}
        <Text
          role="heading"
          variant="titleLarge"
          color="tertiary"
          centered
          style={styles.text}
        >
          {t("reminder.text")}
        </Text>
      </FixedScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    backgroundColor: colors.background,
  },
  text: { maxWidth: "84%", marginTop: spacing.xs },
});
