/** Describes each raw value, clipped label, split word and small target on the visible screen. */
export function listLayoutProblems(page) {
  return page.evaluate(() => {
    const MINIMUM_TARGET_SIZE = 44;
    // Eight log days share the width of a 360-point screen.
    const MINIMUM_TAB_WIDTH = 40;
    const RAW_VALUE = /[0-9a-f]{8}-[0-9a-f]{4}-|\d{4}-\d\d-\d\dT|\b(undefined|null|NaN)\b|\{\{/;
    const { i18n } = window.phone.runtime;
    const translations = i18n.getResourceBundle(i18n.language, 'translation');
    const listStrings = value =>
      typeof value === 'string' ? [value] : Object.values(value).flatMap(listStrings);
    const labels = new Set(listStrings(translations));
    const translationKey = new RegExp(`^(${Object.keys(translations).join('|')})\\.[\\w.]+$`);

    const listVisible = selector =>
      [...document.querySelectorAll(selector)].filter(
        element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
      );

    function isInHorizontalScroller(element) {
      const parent = element.parentElement;
      return (
        parent !== null &&
        (getComputedStyle(parent).overflowX === 'auto' || isInHorizontalScroller(parent))
      );
    }

    function isOffScreen(element) {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > window.innerWidth + 1) && !isInHorizontalScroller(element);
    }

    function isTruncated(element) {
      const isClamped = getComputedStyle(element).webkitLineClamp !== 'none';
      return isClamped
        ? element.scrollHeight > element.clientHeight + 2
        : element.scrollWidth > element.clientWidth + 1;
    }

    function hasSplitWord(element) {
      const textNodes = [...element.childNodes].filter(node => node.nodeType === Node.TEXT_NODE);
      return textNodes.some(node =>
        [...node.data.matchAll(/(?<=^|\s)[\p{L}\d:,]+(?=[.?]?(\s|$))/gu)].some(word => {
          const range = document.createRange();
          range.setStart(node, word.index);
          range.setEnd(node, word.index + word[0].length);
          return new Set([...range.getClientRects()].map(rect => rect.top)).size > 1;
        }),
      );
    }

    const problems = [];
    for (const element of listVisible('[dir="auto"]')) {
      const text = element.textContent;
      if (RAW_VALUE.test(text) || translationKey.test(text)) {
        problems.push(`raw value: ${text}`);
      }
      if (isOffScreen(element)) {
        problems.push(`outside the screen: ${text}`);
      }
      if (labels.has(text) && isTruncated(element)) {
        problems.push(`truncated label: ${text}`);
      }
      if (hasSplitWord(element)) {
        problems.push(`word split across lines: ${text}`);
      }
    }
    for (const element of listVisible('[role=button], [role=tab], [role=radio], [role=checkbox]')) {
      const { offsetWidth, offsetHeight, role, ariaLabel } = element;
      const minimumWidth = role === 'tab' ? MINIMUM_TAB_WIDTH : MINIMUM_TARGET_SIZE;
      if (offsetWidth < minimumWidth || offsetHeight < MINIMUM_TARGET_SIZE) {
        problems.push(`target of ${offsetWidth} by ${offsetHeight} points: ${ariaLabel}`);
      }
    }
    return problems;
  });
}
