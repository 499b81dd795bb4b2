/**
 * Lists what is too small, too faint, cut short or under the bezel on the
 * screen that the watch shows. It runs in the page, so it must stand alone.
 */
export function fitProblems(screen, { oneScreenful = false } = {}) {
  const frame = screen.getBoundingClientRect();
  const isRound = getComputedStyle(screen).borderRadius === "50%";
  const middle = {
    x: frame.left + frame.width / 2,
    y: frame.top + frame.height / 2,
  };
  const shown = (selector) =>
    [...screen.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility() && !element.closest("[aria-hidden=true]"),
    );
  const scroller = shown("div").find(
    (element) => getComputedStyle(element).overflowY === "auto",
  );
  const problems = [];

  function isOnScreen({ x, y }) {
    return isRound
      ? Math.hypot(x - middle.x, y - middle.y) <= frame.width / 2
      : x >= frame.left &&
          x <= frame.right &&
          y >= frame.top &&
          y <= frame.bottom;
  }

  /** Whether a box's outline fits once it is scrolled as near the middle as it goes. */
  function fits(element, box, outline) {
    if (!scroller.contains(element)) {
      return outline.every(isOnScreen);
    }
    const wanted = scroller.scrollTop + (box.top + box.bottom) / 2 - middle.y;
    const reached = Math.max(
      0,
      Math.min(wanted, scroller.scrollHeight - scroller.clientHeight),
    );
    return outline.every(({ x, y }) =>
      isOnScreen({ x, y: y - reached + scroller.scrollTop }),
    );
  }

  function outlineOf(box, style = {}) {
    const corners = [
      [style.borderTopLeftRadius, box.left, box.top, 1, 1],
      [style.borderTopRightRadius, box.right, box.top, -1, 1],
      [style.borderBottomLeftRadius, box.left, box.bottom, 1, -1],
      [style.borderBottomRightRadius, box.right, box.bottom, -1, -1],
    ];
    return corners.flatMap(([radius = "0px", x, y, inwardX, inwardY]) => {
      const along = (length) =>
        parseFloat(radius) * (radius.endsWith("%") ? length / 100 : 1);
      return [0, 0.4, 0.8, 1.2, Math.PI / 2].map((angle) => ({
        x: x + inwardX * along(box.width) * (1 - Math.cos(angle)),
        y: y + inwardY * along(box.height) * (1 - Math.sin(angle)),
      }));
    });
  }

  function luminance(color) {
    const [r, g, b] = color
      .match(/[\d.]+/g)
      .map((channel) => ((channel / 255 + 0.055) / 1.055) ** 2.4);
    return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
  }

  function backgroundOf(element) {
    const color = getComputedStyle(element).backgroundColor;
    return color.startsWith("rgba")
      ? backgroundOf(element.parentElement)
      : color;
  }

  function linesOf(node, from = 0, to = node.length) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()];
  }

  const textsOf = (element) =>
    [...element.childNodes].filter((child) => child instanceof Text);

  /** Words of either language, and numbers with their units. */
  function unbreakables({ data }) {
    const chinese = [
      ...new Intl.Segmenter("zh", { granularity: "word" }).segment(data),
    ].filter(({ segment }) => /\p{Script=Han}/u.test(segment));
    const others = data.matchAll(
      /\d+\s(s\b|min|round|reminder|[秒分轮次个])|[A-Za-z\d]+/g,
    );
    return [
      ...chinese,
      ...[...others].map(({ 0: segment, index }) => ({ segment, index })),
    ];
  }

  // As the list stands now, a button that is still bright must be whole.
  for (const element of shown("[data-testid=list-item] button *")) {
    const { opacity } = getComputedStyle(
      element.closest("[data-testid=list-item]"),
    );
    const isCut = ({ left, right, top, bottom }) => {
      const y = (top + bottom) / 2;
      return (
        isOnScreen({ x: middle.x, y }) &&
        ![left, right].every((x) => isOnScreen({ x, y }))
      );
    };
    if (
      opacity > 0.65 &&
      textsOf(element)
        .flatMap((node) => linesOf(node))
        .some(isCut)
    ) {
      problems.push(`"${element.textContent}" is cut where it rests`);
    }
  }

  // The rest is checked at the full size that an item has in the middle.
  const fullSize = document.head.appendChild(document.createElement("style"));
  fullSize.textContent =
    "[data-testid=list-item] { transform: none !important }";

  for (const element of shown("*")) {
    const style = getComputedStyle(element);
    const check = (isFine, problem) =>
      isFine || problems.push(`"${element.textContent}" ${problem}`);

    if (element.matches("button, [role=radio], [role=switch]")) {
      const box = element.getBoundingClientRect();
      check(box.width >= 48 && box.height >= 48, "is a target under 48 dp");
      check(
        fits(element, box, outlineOf(box, style)),
        "is a target clipped by the bezel",
      );
    }
    for (const node of textsOf(element)) {
      const contrast =
        luminance(style.color) / luminance(backgroundOf(element));
      check(/Figtree|NotoSansSC/.test(style.fontFamily), "is in a system font");
      check(parseFloat(style.fontSize) >= 12, "is under 12 sp");
      check(
        Math.max(contrast, 1 / contrast) >= 4.5,
        "has a contrast under 4.5:1",
      );
      check(element.scrollWidth <= element.clientWidth + 1, "is cut short");
      check(
        linesOf(node).every((line) => fits(element, line, outlineOf(line))),
        "is clipped by the bezel",
      );
      for (const { segment, index } of unbreakables(node)) {
        check(
          linesOf(node, index, index + segment.length).length === 1,
          `breaks inside a word: ${segment}`,
        );
      }
    }
  }

  const scrolls = scroller.scrollHeight > scroller.clientHeight + 1;
  if (
    scrolls &&
    !scroller.parentElement.querySelector("[data-testid=scroll-indicator]")
  ) {
    problems.push("the screen scrolls with no indicator");
  }
  if (scrolls && oneScreenful) {
    problems.push("the screen is over one screenful");
  }
  fullSize.remove();
  return problems;
}
