import {
  mkdtempSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { play } from "../../dev/replay/play";
import { numbered, times } from "../support/builders";

const MADE_UP = "dev/replay/made-up.csv";
const CLEAN = readFileSync(MADE_UP, "utf8");
const SLOT = { side: "right", hand: "left" };
const folder = mkdtempSync(join(tmpdir(), "sidelong-"));

afterAll(() => rmSync(folder, { recursive: true }));

function fileOf(text) {
  const path = join(folder, "recording.csv");
  writeFileSync(path, text);
  return path;
}

/** A wrist that lies face down, with a row every `step` of t_s. */
const faceDown = (rows, step = 0.1) =>
  fileOf(
    [
      "t_s,ax,ay,az,gx,gy,gz",
      ...numbered(rows, (row) => `${row * step},0,0,-9.8,0,0,0`),
    ].join("\n"),
  );

const replay = (path, options = {}) =>
  play(path, {
    poses: [{ slot: SLOT, path: MADE_UP }],
    settings: {},
    answer: "dismiss",
    batchSec: 1,
    ...options,
  });

describe("a recording", () => {
  it.each([
    ["semicolons", CLEAN.replaceAll(",", ";")],
    ["tabs", CLEAN.replaceAll(",", "\t")],
    ["a header in capitals", CLEAN.toUpperCase()],
    ["a byte order mark and CRLF", `\ufeff${CLEAN.replaceAll("\n", "\r\n")}`],
  ])("with %s reads like a clean one", async (_, text) => {
    expect(await replay(fileOf(text))).toMatchObject({
      matchedSec: 37,
      reminders: [38],
    });
  });

  it("with decimal commas is refused, naming them", async () => {
    const path = fileOf(CLEAN.replaceAll(",", ";").replaceAll(".", ","));

    await expect(replay(path)).rejects.toThrow("decimals need a point");
  });

  it("timed in milliseconds is refused, naming them", async () => {
    await expect(replay(faceDown(600, 100))).rejects.toThrow("milliseconds");
  });

  it("over 128 MB is refused", async () => {
    const path = fileOf(CLEAN);

    truncateSync(path, 128_000_001);

    await expect(replay(path)).rejects.toThrow("over 128 MB");
  });
});

describe("a replay", () => {
  it("in bursts of 5 s reminds at the end of the burst", async () => {
    expect((await replay(MADE_UP, { batchSec: 5 })).reminders).toEqual([40]);
  });

  it("with nobody answering rests after five reminders", async () => {
    const path = faceDown(3001);

    expect(
      await replay(path, { poses: [{ slot: SLOT, path }], answer: "none" }),
    ).toMatchObject({
      reminders: [31, 76, 121, 166, 211],
      restedSec: 89,
    });
  });

  it("adds a missed pose at 60 s, and reminds of it", async () => {
    expect(await replay(faceDown(1000), { missed: SLOT })).toMatchObject({
      reminders: [91],
      thresholds: [0.93, 0.93],
    });
  });

  it("adds a missed pose whose 60th second is inside a burst", async () => {
    const { thresholds } = await replay(faceDown(1000), {
      missed: SLOT,
      batchSec: 7,
    });

    expect(thresholds).toHaveLength(2);
  });

  it("replaces a template to add a missed pose to a full slot", async () => {
    const poses = times(5, { slot: SLOT, path: MADE_UP });

    expect(await replay(faceDown(1000), { poses, missed: SLOT })).toMatchObject(
      { reminders: [91], thresholds: times(5, 0.93) },
    );
  });
});
