/**
 * Scales text as a phone's font size setting does. react-native-web has no such setting and drops
 * `maxFontSizeMultiplier` and `allowFontScaling`, so they are read from the React tree.
 */
export function scaleText(page, fontScale) {
  return page.evaluate(scale => {
    function getMultiplier(element) {
      const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) {
          return 1;
        }
        if (maxFontSizeMultiplier) {
          return Math.min(scale, maxFontSizeMultiplier);
        }
      }
      return scale;
    }

    for (const element of document.querySelectorAll('[dir="auto"]:not([data-scaled])')) {
      const multiplier = getMultiplier(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.scaled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
      if (lineHeight !== 'normal') {
        element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
      }
    }
  }, fontScale);
}
