import { readFileSync } from "node:fs";

import { create as openFont } from "fontkit";

import en from "../../../src/core/i18n/locales/en.json";
import zhHans from "../../../src/core/i18n/locales/zh-Hans.json";
import { FONT_FAMILIES } from "../../../src/ui/theme";
import { numbered } from "../../support/builders";

function entriesOf(catalogue, prefix = "") {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : entriesOf(value, `${prefix}${key}.`),
  );
}

/** Chinese has no singular, so English's `_one` keys have no twin. */
function placeholdersByKey(catalogue) {
  return Object.fromEntries(
    entriesOf(catalogue)
      .filter(([key]) => !key.endsWith("_one"))
      .map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]),
  );
}

it("the catalogues have the same keys with the same placeholders", () => {
  expect(placeholdersByKey(zhHans)).toEqual(placeholdersByKey(en));
});

describe.each([
  ["en", en],
  ["zh-Hans", zhHans],
])("the %s font", (language, catalogue) => {
  // The language list sets this one in the Chinese font, whatever the language.
  const isInThisFont = ([key]) =>
    language === "zh-Hans" || key !== "settings.locales.zh-Hans";
  const texts = entriesOf(catalogue)
    .filter(isInThisFont)
    .map(([, text]) => text);
  const dates = numbered(12, (month) =>
    new Date(2027, month, 10 + month, month * 2).toLocaleString(language, {
      year: "numeric",
      weekday: "short",
      month: "short",
      day: "numeric",
      hour: "numeric",
      minute: "2-digit",
      hour12: true,
    }),
  );
  const characters = [
    ...new Set([...texts, ...dates].join("").replace(/[\n\u202f]/g, "")),
  ];

  it.each(Object.values(FONT_FAMILIES[language]))(
    "%s has every glyph of the catalogue and of dates",
    (family) => {
      const font = openFont(
        readFileSync(`android/app/src/main/assets/fonts/${family}.ttf`),
      );

      expect(
        characters.filter(
          (character) => !font.hasGlyphForCodePoint(character.codePointAt(0)),
        ),
      ).toEqual([]);
    },
  );
});
