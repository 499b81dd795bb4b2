import { useAtomValue } from "jotai";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, type ScrollView, StyleSheet, View } from "react-native";

import { useServices } from "../atoms/servicesAtom";
import { writeFailureAtom } from "../atoms/storageStatusAtoms";
import { ListItem } from "./ListItem";
import { offsetOfInView, stackItems } from "./listLayout";
import { Note } from "./Note";
import { RetryButton } from "./RetryButton";
import { Scroller } from "./Scroller";
import { spacing } from "./spacing";
import { TimeOfDay } from "./TimeOfDay";
import { Title } from "./Title";
import { useScreenShape } from "./useScreenShape";

interface Props {
  title: string;
  /** What stands above the title. */
  crest?: ReactNode;
  children: ReactNode;
}

/** A title and a column of items, each child being one. */
export function ListScreen({ title, crest = <TimeOfDay />, children }: Props) {
  const { height: screenHeight, topMargin, endMargin } = useScreenShape();
  const { t } = useTranslation();
  const { data } = useServices();
  const failure = useAtomValue(writeFailureAtom);
  const scroller = useRef<ScrollView>(null);
  const [offset] = useState(() => new Animated.Value(0));
  const [heights, setHeights] = useState<Record<string, number>>({});

  const header = (
    <View key="header" style={styles.header}>
      {crest}
      <Title>{title}</Title>
    </View>
  );
  // It heads every list for as long as storage lags behind what the app shows.
  const unsaved = failure && [
    <Note key="unsaved" icon="alert">
      {t(`data.pending.${failure.of}`)}
    </Note>,
    <RetryButton key="retry" onRetry={data.saveNow} />,
  ];
  const items = stackItems([header, unsaved, children], heights, topMargin);

  const openedOffset = offsetOfInView(items, screenHeight, endMargin);
  useEffect(() => {
    if (openedOffset !== null) {
      scroller.current?.scrollTo({ y: openedOffset, animated: false });
      // On the first frame, the native driver can miss that scroll.
      offset.setValue(openedOffset);
    }
  }, [offset, openedOffset]);

  return (
    <Scroller
      ref={scroller}
      offset={offset}
      contentStyle={[
        styles.list,
        { paddingTop: topMargin, paddingBottom: endMargin },
      ]}
    >
      {items.map(({ key, top, height, element }) => (
        <ListItem
          key={key}
          offset={offset}
          top={top}
          height={height}
          onHeight={(measured) =>
            setHeights((known) => ({ ...known, [key]: measured }))
          }
        >
          {element}
        </ListItem>
      ))}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  header: {
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
