// Generates the Turbo Modules' Java with the two scripts that Gradle runs, and
// checks it against the Kotlin's imports. `react-native codegen` ignores the package name.
import { execFileSync } from "node:child_process";
import { existsSync, mkdirSync, readFileSync, rmSync } from "node:fs";

import { codegenConfig } from "../../package.json";

const OUT = "build/codegen";
const PACKAGE_FILE =
  "android/app/src/main/java/app/sidelong/watch/SidelongPackage.kt";

function node(commandLine: string) {
  execFileSync(process.execPath, commandLine.split(/\s+/), {
    stdio: "inherit",
  });
}

rmSync(OUT, { recursive: true, force: true });
mkdirSync(OUT, { recursive: true });
node(
  `node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js
   --platform android ${OUT}/schema.json ${codegenConfig.jsSrcsDir}`,
);
node(
  `node_modules/react-native/scripts/generate-specs-cli.js --platform android
   --schemaPath ${OUT}/schema.json --outputDir ${OUT} --libraryName ${codegenConfig.name}
   --javaPackageName ${codegenConfig.android.javaPackageName}`,
);

for (const spec of readFileSync(PACKAGE_FILE, "utf8").match(
  /(?<=^import ).+Spec$/gm,
)!) {
  if (!existsSync(`${OUT}/java/${spec.replaceAll(".", "/")}.java`)) {
    throw new Error(`The Kotlin imports ${spec}, which was not generated.`);
  }
  console.log(`Generated ${spec}`);
}
