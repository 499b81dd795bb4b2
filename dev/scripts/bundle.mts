// Builds the release JS bundle and its bytecode, then checks what is in it and its size.
import { execFileSync } from "node:child_process";
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from "node:fs";
import { join, relative } from "node:path";

const OUT = "build/bundle";
const BUDGET_BYTES = 2_700_000;
const NOT_FOR_THE_WATCH =
  /^(dev|__tests__|node_modules.(react-native-web|react-dom))\b/;
const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  linux: "linux64-bin/hermesc",
  darwin: "osx-bin/hermesc",
  win32: "win64-bin/hermesc.exe",
};

function run(program: string, commandLine: string) {
  execFileSync(program, commandLine.split(/\s+/), { stdio: "inherit" });
}

function bytesUnder(folder: string): number {
  return readdirSync(folder, { recursive: true, encoding: "utf8" })
    .map((name) => statSync(join(folder, name)))
    .reduce((sum, entry) => sum + (entry.isFile() ? entry.size : 0), 0);
}

rmSync(OUT, { recursive: true, force: true });
mkdirSync(`${OUT}/res`, { recursive: true });
run(
  process.execPath,
  `node_modules/react-native/cli.js bundle --platform android --dev false --minify false
   --entry-file index.js --bundle-output ${OUT}/index.js
   --sourcemap-output ${OUT}/index.map --assets-dest ${OUT}/res`,
);
run(
  `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`,
  `-w -O -output-source-map -emit-binary -out ${OUT}/index.hbc ${OUT}/index.js`,
);

const sources: string[] = JSON.parse(
  readFileSync(`${OUT}/index.map`, "utf8"),
).sources;
const strays = sources
  .map((path) => relative(".", path))
  .filter((path) => NOT_FOR_THE_WATCH.test(path));
if (strays.length > 0) {
  throw new Error(`The release bundle holds dev code:\n${strays.join("\n")}`);
}

const bytecode = statSync(`${OUT}/index.hbc`).size;
const fontsAndLicences = bytesUnder("android/app/src/main/assets");
const images = bytesUnder(`${OUT}/res`);
const total = bytecode + fontsAndLicences + images;
console.table({ bytes: { bytecode, fontsAndLicences, images, total } });
if (total > BUDGET_BYTES) {
  throw new Error(`${total} bytes is over the budget of ${BUDGET_BYTES}.`);
}
