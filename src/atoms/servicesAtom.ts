import { atom, useStore } from "jotai";

import type { Device, Haptics } from "../core/platform/types";
import type { Pose } from "../models/PostureTemplate";
import type { Answer } from "../models/ReminderEvent";
import type { Slot } from "../models/Slot";
import type { AccessKind } from "./accessAtoms";

/** All that a screen can ask for. `startRuntime` builds it, once a process. */
export interface Services {
  device: Device;
  haptics: Haptics;
  access: {
    ask(kind: AccessKind): Promise<void>;
  };
  session: {
    start(): Promise<void>;
    pause(): void;
    resume(): Promise<void>;
    end(): void;
  };
  reminders: {
    answer(id: string, given: Answer): void;
    withdraw(): void;
  };
  learning: {
    addMissedPose(slot: Slot, pose: Pose, replacedId?: string): void;
  };
  training: {
    start(slot: Slot): Promise<void>;
    save(): { nearDuplicate: boolean } | null;
    discard(): void;
  };
  data: {
    /** These two resolve to whether they worked. */
    retryLoad(): Promise<boolean>;
    saveNow(): Promise<boolean>;
    deleteTemplate(id: string): void;
    resetModel(): void;
    clearHistory(): void;
    deleteAll(): void;
  };
}

export const servicesAtom = atom<Services | null>(null);

export function useServices(): Services {
  const services = useStore().get(servicesAtom);
  if (!services) {
    throw new Error("The store does not come from startRuntime.");
  }
  return services;
}
