import { InvalidArgumentError, Option, program } from "commander";
import * as v from "valibot";

import { MAX_TEMPLATES_PER_SLOT } from "../../src/models/PostureTemplate";
import { ANSWERS } from "../../src/models/ReminderEvent";
import {
  DEFAULT_SETTINGS,
  ROUND_CHOICES,
  settingsSchema,
  THRESHOLD_CHOICES,
} from "../../src/models/Settings";
import { slotKey, SLOTS } from "../../src/models/Slot";
import { play, type PoseFile } from "./play";

const slotNamed = (name?: string) =>
  SLOTS.find((slot) => slotKey(slot) === name);

function readSeconds(argument: string): number {
  const seconds = Number(argument);
  if (!(seconds >= 1 && seconds <= 60)) {
    throw new InvalidArgumentError("Give 1 to 60 seconds.");
  }
  return seconds;
}

function addPose(argument: string, poses: PoseFile[] = []): PoseFile[] {
  const [, name, path] = /^([^=]*)=(.+)$/.exec(argument) ?? [];
  const slot = slotNamed(name);
  if (!slot || !path) {
    throw new InvalidArgumentError("Write it like right/left=pose.csv.");
  }
  if (
    poses.filter((pose) => pose.slot === slot).length === MAX_TEMPLATES_PER_SLOT
  ) {
    throw new InvalidArgumentError(
      `A slot holds ${MAX_TEMPLATES_PER_SLOT} poses at most.`,
    );
  }
  return [...poses, { slot, path }];
}

// npm runs scripts from the project's root, but paths are the caller's.
process.chdir(process.env.INIT_CWD ?? ".");

program
  .name("npm run -s replay --")
  .description("Plays a wrist recording through the app's own code.")
  .argument("<session.csv>", "columns t_s,ax,ay,az,gx,gy,gz")
  .requiredOption(
    "--pose <side/hand=pose.csv>",
    "train a pose on a file's first 9 s; repeatable",
    addPose,
  )
  .addOption(
    new Option("--threshold <seconds>", "matched time before a reminder")
      .choices(THRESHOLD_CHOICES.map(String))
      .default(DEFAULT_SETTINGS.thresholdSec),
  )
  .addOption(
    new Option("--rounds <count>", "rounds in the plan")
      .choices(ROUND_CHOICES.map(String))
      .default(DEFAULT_SETTINGS.rounds),
  )
  .addOption(
    new Option("--answer <answer>", "given to every reminder")
      .choices([...ANSWERS, "none"])
      .default("dismiss"),
  )
  .addOption(
    new Option(
      "--missed <side/hand>",
      "add each unknown pose that is held for 60 s",
    ).choices(SLOTS.map(slotKey)),
  )
  .option(
    "--batch <seconds>",
    "deliver the session's samples in bursts",
    readSeconds,
    1,
  )
  .action(
    async (sessionPath, { pose, threshold, rounds, answer, missed, batch }) => {
      const settings = v.parse(v.partial(settingsSchema), {
        thresholdSec: Number(threshold),
        rounds: Number(rounds),
      });
      const result = await play(sessionPath, {
        poses: pose,
        settings,
        answer,
        batchSec: batch,
        missed: slotNamed(missed),
      });
      // The app's time-outs would keep the process alive.
      process.stdout.write(`${JSON.stringify(result)}\n`, () => process.exit());
    },
  )
  .parseAsync()
  .catch((error: Error) => program.error(`error: ${error.message}`));
