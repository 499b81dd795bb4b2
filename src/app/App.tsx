import { Provider as StoreProvider, useAtomValue } from "jotai";
import { I18nextProvider } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";

import { languageAtom } from "../atoms/settingsAtoms";
import { loadStatusAtom } from "../atoms/storageStatusAtoms";
import { SaveFailedBanner } from "../features/data/components/SaveFailedBanner";
import { HoldWhileNotInFront } from "../navigation/holdWhileUnseen";
import { RootNavigator } from "../navigation/RootNavigator";
import { colors, themes } from "../ui/theme";
import { MinuteHand } from "./MinuteHand";
import type { Runtime } from "./startRuntime";

interface Props {
  runtime: Runtime;
}

export function App({ runtime: { store, translator } }: Props) {
  const language = useAtomValue(languageAtom, { store });
  return (
    <GestureHandlerRootView style={styles.app}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={translator}>
          <SafeAreaProvider>
            <PaperProvider theme={themes[language]}>
              <SafeAreaView style={styles.app}>
                <HoldWhileNotInFront>
                  <Screens />
                  <MinuteHand />
                </HoldWhileNotInFront>
              </SafeAreaView>
            </PaperProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </StoreProvider>
    </GestureHandlerRootView>
  );
}

function Screens() {
  const isLoading = useAtomValue(loadStatusAtom) === "loading";
  return isLoading ? null : (
    <>
      <RootNavigator />
      <SaveFailedBanner />
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.background },
});
