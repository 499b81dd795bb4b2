import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Caption } from "../../../ui/Caption";
import { roughly, useDurationFormat } from "../../../ui/durations";
import { Text } from "../../../ui/Text";
import { TextLine } from "../../../ui/TextLine";

interface Props {
  averageSec: number | null;
  weekBeforeSec: number | null;
}

export function WeekAverage({ averageSec, weekBeforeSec }: Props) {
  const { t } = useTranslation();
  const duration = useDurationFormat();

  return (
    <View accessible>
      {averageSec === null ? (
        <Caption>{t("history.noNights")}</Caption>
      ) : (
        <TextLine>
          <Text variant="titleLarge" color="tertiary" fixedSize>
            {duration(roughly(averageSec))}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {t("history.aNight")}
          </Text>
        </TextLine>
      )}
      {weekBeforeSec !== null && (
        <Caption>
          {t("history.weekBefore", { time: duration(roughly(weekBeforeSec)) })}
        </Caption>
      )}
    </View>
  );
}
