import { useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { ThemeProvider, useTheme } from "react-native-paper";

import { changeSettingsAtom } from "../../../atoms/settingsAtoms";
import type { Language, Settings } from "../../../models/Settings";
import { Icon } from "../../../ui/Icon";
import { InView } from "../../../ui/listLayout";
import { ListScreen } from "../../../ui/ListScreen";
import { Row } from "../../../ui/Row";
import { themes } from "../../../ui/theme";

interface Choice {
  title: string;
  detail?: string;
  change: Partial<Settings>;
  chosen: boolean;
  disabled?: boolean;
  /** A language that is named in its own script needs its own font. */
  script?: Language;
}

interface Props {
  title: string;
  choices: Choice[];
  /** What follows the choices. */
  children?: ReactNode;
}

/** A setting's values, opened at the chosen one. A tap applies one and goes back. */
export function ChoiceScreen({ title, choices, children }: Props) {
  return (
    <ListScreen title={title}>
      {choices.map((choice, index) =>
        choice.chosen ? (
          <InView key={index}>
            <ChoiceRow {...choice} />
          </InView>
        ) : (
          <ChoiceRow key={index} {...choice} />
        ),
      )}
      {children}
    </ListScreen>
  );
}

function ChoiceRow({ change, chosen, script, ...row }: Choice) {
  const navigation = useNavigation();
  const changeSettings = useSetAtom(changeSettingsAtom);
  const theme = useTheme();

  function choose() {
    // What is in effect may not be what is stored, as with notifications denied.
    if (!chosen) {
      changeSettings(change);
    }
    navigation.goBack();
  }

  return (
    <ThemeProvider theme={script ? { ...theme, ...themes[script] } : theme}>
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
        onPress={choose}
      />
    </ThemeProvider>
  );
}
