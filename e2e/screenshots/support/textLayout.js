/**
 * Runs in the page. Returns a description of each text that is clipped, is outside the window, or wraps inside a word.
 * Text that scrolling can reveal is not clipped.
 */
export function findTextLayoutErrors() {
  const TOLERANCE_PX = 1.5;
  // Chinese, Japanese and Korean may wrap between any two characters, and so may a link or an e-mail address.
  const WORD_PATTERN = /[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Arabic}]{2,}/gu;
  const ADDRESS_PATTERN = /\S*[@/]\S*/g;

  function getLineRects(node, startIndex = 0, endIndex = node.length) {
    const range = document.createRange();

    range.setStart(node, startIndex);
    range.setEnd(node, endIndex);

    return [...range.getClientRects()].filter((rect) => rect.width > 0);
  }

  function isClipped(textElement, rect) {
    // A font's ascent and descent can exceed the line height without any ink there.
    const verticalTolerancePx = rect.height / 4;
    let isInScrollView = false;

    for (let element = textElement; element; element = element.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(element);
      const isRoot = element === document.documentElement;
      const bounds = isRoot ? new DOMRect(0, 0, innerWidth, element.scrollHeight) : element.getBoundingClientRect();
      const overflowsX = rect.left < bounds.left - TOLERANCE_PX || rect.right > bounds.right + TOLERANCE_PX;
      const overflowsY =
        rect.top < bounds.top - verticalTolerancePx || rect.bottom > bounds.bottom + verticalTolerancePx;

      isInScrollView ||= ['auto', 'scroll'].includes(overflowY);

      if ((isRoot || overflowX !== 'visible') && (overflowsX || (overflowsY && !isInScrollView))) {
        return true;
      }
    }

    return false;
  }

  function findErrors(node) {
    const getMatchRects = (match) => getLineRects(node, match.index, match.index + match[0].length);
    const prose = node.data.replace(ADDRESS_PATTERN, (address) => ' '.repeat(address.length));
    const errors = [...prose.matchAll(WORD_PATTERN)]
      // After a soft hyphen, the first rectangle is the hyphen at the end of the previous line.
      .filter((match) => prose[match.index - 1] !== '\u00ad')
      .filter((match) => getMatchRects(match).some((rect, index, [first]) => rect.top > first.top + first.height / 2))
      .map(([word]) => `wraps inside a word: ${word}`);
    const rects = [...node.data.matchAll(/\S+/g)].flatMap(getMatchRects);

    return rects.some((rect) => isClipped(node.parentElement, rect)) ? [...errors, `clipped: ${node.data}`] : errors;
  }

  return [...document.body.querySelectorAll('*')]
    .filter((element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
    .flatMap((element) => [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE))
    .flatMap(findErrors);
}
