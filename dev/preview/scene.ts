import type { WRISTS } from "../wrists";

export const DISPLAYS = {
  "Round 192": { round: true, width: 192, height: 192 },
  "Round 227": { round: true, width: 227, height: 227 },
  Square: { round: false, width: 180, height: 180 },
  Phone: { round: false, width: 360, height: 640 },
};

/** What the panel sets, apart from the fakes' own fields. */
export interface Scene {
  display: { round: boolean; width: number; height: number };
  largeText: boolean;
  speed: number;
  wrist: keyof typeof WRISTS;
}
