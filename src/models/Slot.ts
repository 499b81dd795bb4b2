import * as v from "valibot";

const leftOrRight = v.picklist(["left", "right"]);

export const slotSchema = v.object({ side: leftOrRight, hand: leftOrRight });

/** The side that the wearer lies on, and the hand that holds the phone. */
export type Slot = v.InferOutput<typeof slotSchema>;

export const SLOTS: readonly Slot[] = [
  { side: "left", hand: "left" },
  { side: "left", hand: "right" },
  { side: "right", hand: "left" },
  { side: "right", hand: "right" },
];

export function slotKey({ side, hand }: Slot) {
  return `${side}/${hand}` as const;
}

export function isSameSlot(slot: Slot, other: Slot | null): boolean {
  return slot.side === other?.side && slot.hand === other.hand;
}

export function inSlot<T extends Slot>(items: readonly T[], slot: Slot): T[] {
  return items.filter((item) => isSameSlot(item, slot));
}
