/** Functions that run in the page, through page.evaluate. */

/** Returns the locale keys and unfilled placeholders in texts and labels. */
export const listRawLocaleKeys = localeAreas => {
  const labels = [...document.querySelectorAll('[aria-label]')].map(
    element => element.ariaLabel,
  );
  const pattern = new RegExp(
    `\\b(${localeAreas.join('|')})\\.[a-z][\\w.-]*|{{\\w+}}`,
    'g',
  );
  return [document.body.innerText, ...labels].join('\n').match(pattern) ?? [];
};

/** Returns the words that are wider than their line, and so break without a hyphen. */
export const listBrokenWords = () => {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const brokenWords = [];
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const isHidden = node.parentElement.closest('[aria-hidden="true"]');
    if (isHidden || node.data.includes('@')) {
      continue;
    }
    for (const {0: word, index} of node.data.matchAll(/[\p{L}\d]{3,}/gu)) {
      // After a soft hyphen, the first character's range includes the previous line.
      range.setStart(node, index + 1);
      range.setEnd(node, index + word.length);
      if (range.getClientRects().length > 1) {
        brokenWords.push(word);
      }
    }
  }
  return brokenWords;
};

/** Returns the frontmost element whose content overflows vertically, or null. */
export const findScrollView = () =>
  [...document.querySelectorAll('div')].findLast(
    element =>
      element.scrollHeight > element.clientHeight + 24 &&
      getComputedStyle(element).overflowY === 'auto' &&
      !element.closest('[aria-hidden="true"]'),
  ) ?? null;
