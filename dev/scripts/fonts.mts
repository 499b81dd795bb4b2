// Writes the app's fonts and their licences into the Android assets.
import { copyFile, readFile, writeFile } from "node:fs/promises";

import subsetFont from "subset-font";

import catalogue from "../../src/core/i18n/locales/zh-Hans.json";

const FIGTREE = "node_modules/@expo-google-fonts/figtree";
const NOTO = "node_modules/@expo-google-fonts/noto-sans-sc";
const ASSETS = "android/app/src/main/assets";

/** What numbers, dates and times add to the catalogue's own characters. */
const FORMATTED = "0123456789./:· 年月日上下午周一二三四五六";

for (const [source, weight] of [
  ["400Regular", "Regular"],
  ["600SemiBold", "SemiBold"],
]) {
  await copyFile(
    `${FIGTREE}/${source}/Figtree_${source}.ttf`,
    `${ASSETS}/fonts/Figtree-${weight}.ttf`,
  );

  const whole = await readFile(`${NOTO}/${source}/NotoSansSC_${source}.ttf`);
  const cut = await subsetFont(whole, JSON.stringify(catalogue) + FORMATTED, {
    noLayoutClosure: true,
  });
  await writeFile(`${ASSETS}/fonts/NotoSansSC-${weight}.ttf`, cut);
}

await copyFile(`${FIGTREE}/LICENSE_FONT`, `${ASSETS}/licenses/Figtree.txt`);
await copyFile(`${NOTO}/LICENSE_FONT`, `${ASSETS}/licenses/NotoSansSC.txt`);
