import { Provider as StoreProvider, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { languageAtom } from "../atoms/settingsAtoms";
import { themes } from "../ui/theme";
import type { Runtime } from "./startRuntime";

interface Props {
  runtime: Runtime;
  children: ReactNode;
}

export function Providers({ runtime, children }: Props) {
  const language = useAtomValue(languageAtom, { store: runtime.store });
  return (
    <StoreProvider store={runtime.store}>
      <I18nextProvider i18n={runtime.translator}>
        <SafeAreaProvider>
          <PaperProvider theme={themes[language]}>{children}</PaperProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </StoreProvider>
  );
}
