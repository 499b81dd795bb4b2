import { useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";

import { changeSettingsAtom } from "../../../atoms/settingsAtoms";
import type { Settings } from "../../../models/Settings";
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
  const navigation = useNavigation();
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
        // What is in effect may not be what is stored, as with notifications denied.
        if (!chosen) {
          changeSettings(change);
        }
        navigation.goBack();
      }}
    />
  );
}
