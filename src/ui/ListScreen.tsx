import { useAtomValue } from "jotai";
import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { Animated, type ScrollView, StyleSheet, View } from "react-native";

import { useServices } from "../atoms/servicesAtom";
import { writeFailureAtom } from "../atoms/storageStatusAtoms";
import { ListItem } from "./ListItem";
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

/** Marks the child of a `ListScreen` that it scrolls to the middle. */
export function InView({ children }: PropsWithChildren) {
  return children;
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
  const items = stack([header, unsaved, children], heights, topMargin);

  const opened = items.find(
    ({ element, height }) => element.type === InView && height > 0,
  );
  const openedOffset =
    opened && opened.top + (opened.height - screenHeight) / 2;
  useEffect(() => {
    if (openedOffset !== undefined) {
      scroller.current?.scrollTo({ y: openedOffset, animated: false });
    }
  }, [openedOffset]);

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

/** Each element, with where it lies when they stand one beneath another. */
function stack(
  children: ReactNode,
  heights: Record<string, number>,
  firstTop: number,
) {
  let nextTop = firstTop;
  return Children.toArray(children)
    .filter(isValidElement)
    .map((element) => {
      const key = String(element.key);
      const item = { key, element, top: nextTop, height: heights[key] ?? 0 };
      nextTop += item.height + spacing.xs;
      return item;
    });
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  header: {
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
