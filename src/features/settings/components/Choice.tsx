import { useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";

import { changeSettingsAtom } from "../../../atoms/settingsAtoms";
import type { Settings } from "../../../models/Settings";
import type { ScreenProps } from "../../../navigation/types";
import { Icon } from "../../../ui/Icon";
import { Row } from "../../../ui/Row";

interface Props {
  title: string;
  detail?: string;
  change: Partial<Settings>;
  chosen: boolean;
  disabled?: boolean;
}

/** One value of a setting. A tap applies it and returns to Settings. */
export function Choice({ change, chosen, ...row }: Props) {
  const navigation = useNavigation<ScreenProps<"Settings">["navigation"]>();
  const changeSettings = useSetAtom(changeSettingsAtom);

  return (
    <Row
      {...row}
      role="radio"
      aria-checked={chosen}
      highlighted={chosen}
      detailColor={chosen ? "primary" : "onSurfaceVariant"}
      trailing={
        chosen ? (
          <Icon name="circleChosen" />
        ) : (
          <Icon name="circle" color="onSurfaceVariant" />
        )
      }
      onPress={() => {
        changeSettings(change);
        navigation.popTo("Settings");
      }}
    />
  );
}
