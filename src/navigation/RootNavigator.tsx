import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { useStore } from "jotai";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { ReminderLayer } from "../features/session/components/ReminderLayer";
import { colors } from "../ui/theme";
import { firstStack, useFollowSession } from "./landing";
import { ScreenStack } from "./ScreenStack";
import type { Routes } from "./types";
import { useBackGesture } from "./useBackGesture";

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

export function RootNavigator() {
  const navigation = useNavigationContainerRef<Routes>();
  const swipeBack = useBackGesture(navigation);
  const store = useStore();
  const [initialState] = useState(() => firstStack(store));
  useFollowSession(navigation);

  return (
    <GestureDetector gesture={swipeBack}>
      <View collapsable={false} style={styles.fill}>
        <ReminderLayer>
          <NavigationContainer
            ref={navigation}
            theme={theme}
            initialState={initialState}
          >
            <ScreenStack />
          </NavigationContainer>
        </ReminderLayer>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
