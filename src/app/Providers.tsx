import { Provider as StoreProvider, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { languageAtom } from "../atoms/settingsAtoms";
import { WatchContext } from "../core/platform/useWatch";
import { AccessContext } from "../features/access/hooks/useAccess";
import { DataContext } from "../features/data/hooks/useData";
import { TrainingContext } from "../features/postures/hooks/useTraining";
import { RemindersContext } from "../features/session/hooks/useReminders";
import { SessionContext } from "../features/session/hooks/useSession";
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
          <PaperProvider theme={themes[language]}>
            <Services runtime={runtime}>{children}</Services>
          </PaperProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </StoreProvider>
  );
}

function Services({ runtime, children }: Props) {
  return (
    <WatchContext value={runtime.watch}>
      <AccessContext value={runtime.access}>
        <DataContext value={runtime.data}>
          <TrainingContext value={runtime.training}>
            <SessionContext value={runtime.session}>
              <RemindersContext value={runtime.reminders}>
                {children}
              </RemindersContext>
            </SessionContext>
          </TrainingContext>
        </DataContext>
      </AccessContext>
    </WatchContext>
  );
}
