import { createReadStream, statSync } from "node:fs";
import { pipeline } from "node:stream/promises";

import { type CsvError, parse } from "csv-parse";

import {
  MIN_SAMPLES_PER_WINDOW,
  type Sample,
} from "../../src/core/motion/slices";

/** An hour at 200 Hz is about 36 MB, or 100 MB with every digit of a double. */
const MAX_MEGABYTES = 128;

/** Any more is a wild timestamp, not a late sample. */
const MAX_FALL_BACK_SEC = 30;

const COLUMNS = ["t_s", "ax", "ay", "az", "gx", "gy", "gz"];

type Row = Record<string, string | undefined>;

/** A recording as the watch would deliver it: one batch of samples a second. */
export interface Recording {
  /** The file's whole seconds. A last part of one ends in no tick. */
  seconds: number;
  /** The first row's time. */
  firstMs: number;
  samplesIn(second: number): Sample[];
}

export async function readRecording(path: string): Promise<Recording> {
  try {
    if (statSync(path).size > MAX_MEGABYTES * 1e6) {
      throw new Error(
        `it is over ${MAX_MEGABYTES} MB; cut it to the hour that a session can last`,
      );
    }
    const rows = parse({
      bom: true,
      columns: (header: string[]) => header.map((name) => name.toLowerCase()),
      delimiter: [",", ";", "\t"],
      record_delimiter: ["\r\n", "\n", "\r"],
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      trim: true,
    });
    const [recording] = await Promise.all([
      collect(rows),
      pipeline(createReadStream(path), rows),
    ]);
    return recording;
  } catch (error) {
    const { message, code } = error as CsvError;
    const hint =
      code === "CSV_RECORD_INCONSISTENT_COLUMNS"
        ? "; the header must come first, and decimals need a point, not a comma"
        : "";
    throw new Error(`${path}: ${message}${hint}`);
  }
}

async function collect(rows: AsyncIterable<Row>): Promise<Recording> {
  // Plain numbers take a fraction of the memory that samples would.
  const batches = new Map<number, number[]>();
  let firstMs: number | undefined;
  let second = 0;
  let rowNumber = 0;

  for await (const row of rows) {
    rowNumber += 1;
    const [seconds, ...axes] = COLUMNS.map((column) =>
      numberIn(row, column, rowNumber),
    );
    const t = Math.round(seconds! * 1000);
    firstMs ??= t;
    const rowSecond = Math.floor((t - firstMs) / 1000);
    if (second - rowSecond > MAX_FALL_BACK_SEC) {
      throw new Error(
        `row ${rowNumber}: t_s falls back by ${second - rowSecond} s`,
      );
    }
    // A row whose time runs backwards still arrives after the one before it.
    second = Math.max(second, rowSecond);
    const batch = batches.get(second) ?? [];
    batch.push(t, ...axes);
    batches.set(second, batch);
  }

  if (firstMs === undefined) {
    throw new Error("it has no rows");
  }
  if (Math.ceil(rowNumber / batches.size) < MIN_SAMPLES_PER_WINDOW) {
    throw new Error(
      `it has under ${MIN_SAMPLES_PER_WINDOW} rows a second; if t_s is in milliseconds, divide it by 1000`,
    );
  }
  return {
    seconds: second,
    firstMs,
    samplesIn: (index) => toSamples(batches.get(index) ?? []),
  };
}

function numberIn(row: Row, column: string, rowNumber: number): number {
  const text = row[column];
  if (text === undefined) {
    throw new Error(`no ${column} column; the header must be ${COLUMNS}`);
  }
  const value = Number(text);
  if (text === "" || !Number.isFinite(value)) {
    throw new Error(`row ${rowNumber}: ${column} is "${text}", not a number`);
  }
  return value;
}

function toSamples(batch: number[]): Sample[] {
  const samples: Sample[] = [];
  for (let row = 0; row < batch.length; row += COLUMNS.length) {
    const reading = (from: number) => ({
      t: batch[row]!,
      x: batch[row + from]!,
      y: batch[row + from + 1]!,
      z: batch[row + from + 2]!,
    });
    samples.push(
      { sensor: "accelerometer", ...reading(1) },
      { sensor: "gyroscope", ...reading(4) },
    );
  }
  return samples;
}
