import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from "react";

import { spacing } from "./spacing";

/** Marks the direct child of a `ListScreen` that it scrolls to the middle. */
export function InView({ children }: PropsWithChildren) {
  return children;
}

/** Each element, with where it lies when they stand one beneath another. */
export function stackItems(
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

/** The scroll offset that brings `InView` nearest the middle, once all is measured. */
export function offsetOfInView(
  items: ReturnType<typeof stackItems>,
  screenHeight: number,
  endMargin: number,
): number | null {
  const marked = items.find(({ element }) => element.type === InView);
  const last = items.at(-1);
  if (!marked?.height || !last?.height) {
    return null;
  }
  const centred = marked.top + (marked.height - screenHeight) / 2;
  const furthest = last.top + last.height + endMargin - screenHeight;
  return Math.max(0, Math.min(centred, furthest));
}
