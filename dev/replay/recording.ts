import { readFileSync } from "node:fs";

import { parse } from "csv-parse/sync";

import { packSamples } from "../monitorModule.fake";

/** Any more is a wild timestamp, not a late sample. */
const MAX_FALL_BACK_SEC = 30;

type Row = Record<string, string | undefined>;

/** A recording as the watch would deliver it: one batch of samples a second. */
export interface Recording {
  /** The file's whole seconds. A last part of one ends in no tick. */
  seconds: number;
  samplesIn(second: number): number[];
}

export function readRecording(path: string): Recording {
  const rows = readRows(path);
  const firstMs = rows[0]?.t;
  if (firstMs === undefined) {
    throw new Error(`${path}: it has no rows`);
  }

  const batches = new Map<number, number[]>();
  let second = 0;
  for (const [index, { t, samples }] of rows.entries()) {
    const rowSecond = Math.floor((t - firstMs) / 1000);
    if (second - rowSecond > MAX_FALL_BACK_SEC) {
      throw new Error(
        `${path}: row ${index + 1}: t_s falls back by ${second - rowSecond} s`,
      );
    }
    // A row whose time runs backwards still arrives after the one before it.
    second = Math.max(second, rowSecond);
    batches.set(second, [...(batches.get(second) ?? []), ...samples]);
  }
  return { seconds: second, samplesIn: (index) => batches.get(index) ?? [] };
}

function readRows(path: string) {
  try {
    return parse<Row>(readFileSync(path), {
      bom: true,
      columns: true,
      record_delimiter: ["\r\n", "\n", "\r"],
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      trim: true,
    }).map(toSamples);
  } catch (error) {
    throw new Error(`${path}: ${(error as Error).message}`);
  }
}

function toSamples(row: Row, index: number) {
  function read(column: string): number {
    const text = row[column];
    if (text === undefined) {
      throw new Error(
        `no ${column} column; the header must be t_s,ax,ay,az,gx,gy,gz`,
      );
    }
    if (text === "" || !Number.isFinite(Number(text))) {
      throw new Error(`row ${index + 1}: ${column} is "${text}", not a number`);
    }
    return Number(text);
  }

  const t = Math.round(read("t_s") * 1000);
  const samples = packSamples([
    { sensor: "accelerometer", t, x: read("ax"), y: read("ay"), z: read("az") },
    { sensor: "gyroscope", t, x: read("gx"), y: read("gy"), z: read("gz") },
  ]);
  return { t, samples };
}
