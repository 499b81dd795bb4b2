import { useAtomValue } from "jotai";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaView } from "react-native-safe-area-context";

import { loadStatusAtom } from "../atoms/storageStatusAtoms";
import { SaveFailedBanner } from "../features/data/components/SaveFailedBanner";
import { RootNavigator } from "../navigation/RootNavigator";
import { colors } from "../ui/theme";
import { Providers } from "./Providers";
import type { Runtime } from "./startRuntime";

interface Props {
  runtime: Runtime;
}

export function App({ runtime }: Props) {
  const loadStatus = useAtomValue(loadStatusAtom, { store: runtime.store });
  return (
    <GestureHandlerRootView style={styles.app}>
      <Providers runtime={runtime}>
        <SafeAreaView style={styles.app}>
          {loadStatus !== "loading" && <RootNavigator />}
          <SaveFailedBanner />
        </SafeAreaView>
      </Providers>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.background },
});
