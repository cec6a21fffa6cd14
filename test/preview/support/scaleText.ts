/**
 * Runs in the page. react-native-web ignores the system text size, so this multiplies the font size and line height of
 * each Text and TextInput by `fontScale`, limited by its `allowFontScaling` and `maxFontSizeMultiplier`, as a phone does.
 * Neither prop reaches the DOM, so both are read from the React tree.
 */
export function scaleText(fontScale) {
  const TEXT_SELECTOR = 'input, textarea, [dir="auto"], [dir="auto"] span';
  const scaledElements = new WeakSet();

  function getMultiplier(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) {
        return 1;
      }
      if (maxFontSizeMultiplier) {
        return Math.min(fontScale, maxFontSizeMultiplier);
      }
    }
    return fontScale;
  }

  function scaleNewElements() {
    const newElements = [...document.querySelectorAll(TEXT_SELECTOR)].filter((element) => !scaledElements.has(element));
    // All sizes are read before any is written, because nested text inherits from its parent.
    const measurements = newElements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of measurements) {
      const multiplier = getMultiplier(element);
      element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
      if (lineHeight !== 'normal') {
        element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
      }
      scaledElements.add(element);
    }
  }

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}
