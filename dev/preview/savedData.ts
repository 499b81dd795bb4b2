export const SAVED_DATA_KEY = "sidelong-preview";

/** The fake storage's contents, kept in the browser so that they survive a reload. */
export function readSavedData(): Record<string, string> {
  return JSON.parse(localStorage.getItem(SAVED_DATA_KEY) ?? "{}");
}

export function writeSavedData(stored: Record<string, string>) {
  localStorage.setItem(SAVED_DATA_KEY, JSON.stringify(stored));
}
