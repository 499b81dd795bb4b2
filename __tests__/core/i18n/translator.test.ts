// As on Hermes. It must go before the translator's module is loaded.
delete Intl.PluralRules;
const {
  createTranslator,
  languageFor,
} = require("../../../src/core/i18n/translator");

it.each([
  ["en", 1, "1\u00a0round"],
  ["en", 0, "0\u00a0rounds"],
  ["zh-Hans", 1, "1\u00a0轮"],
  ["zh-Hans", 2, "2\u00a0轮"],
])(
  "without the engine's plural rules, %s writes %i as %s",
  (language, count, text) => {
    expect(createTranslator(language).t("common.rounds", { count })).toBe(text);
  },
);

it.each([
  ["system", ["zh", "en"], "zh-Hans"],
  ["system", ["en", "zh"], "en"],
  ["system", ["fr", "zh"], "zh-Hans"],
  ["system", ["fr"], "en"],
  ["en", ["zh"], "en"],
])(
  "the setting %s on a watch that prefers %j gives %s",
  (locale, system, language) => {
    expect(languageFor(locale, system)).toBe(language);
  },
);

it("a Chinese text can break only where the catalogue marks it", () => {
  const text = createTranslator("zh-Hans").t("data.deleteAllTitle");

  expect(text.replaceAll("\u2060", "+")).toBe("删+除全+部+数+据+？");
});
