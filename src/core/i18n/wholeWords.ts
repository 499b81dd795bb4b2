import type { PostProcessorModule } from "i18next";

const WORD_JOINER = "\u2060";

/** Chinese characters and punctuation that stand before more of their kind. */
const BEFORE_CHINESE = /[\u3000-\uffef](?=[\u3000-\uffef])/g;

/**
 * Android may break a line between any two Chinese characters. A text with "|"
 * in it breaks only there, and at spaces.
 */
export const wholeWords: PostProcessorModule = {
  type: "postProcessor",
  name: "wholeWords",
  process: (text) =>
    text.includes("|")
      ? text.replace(BEFORE_CHINESE, `$&${WORD_JOINER}`).replaceAll("|", "")
      : text,
};
