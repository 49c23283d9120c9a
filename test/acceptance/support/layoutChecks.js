// Playwright serializes each of these functions into the page, so none can use an outer variable.

/** Lists the visible controls that are narrower or shorter than `minimumSize`. */
export function findSmallControls(minimumSize) {
  const roles = ['button', 'checkbox', 'link', 'radio', 'slider', 'tab'];
  const selector = [
    'input',
    'textarea',
    ...roles.map(role => `[role="${role}"]`),
  ].join();
  return [...document.querySelectorAll(selector)]
    .filter(control => control.checkVisibility({visibilityProperty: true}))
    .filter(
      ({offsetWidth, offsetHeight}) =>
        Math.min(offsetWidth, offsetHeight) < minimumSize,
    )
    .map(
      ({ariaLabel, textContent, offsetWidth, offsetHeight}) =>
        `"${ariaLabel ?? textContent}" is ${offsetWidth}×${offsetHeight}`,
    );
}

/** Lists the visible strings that overflow, are truncated, wrap inside a word, or are not in a Text. */
export function findTextProblems() {
  const TOLERANCE = 1.5;
  // A longer token is an address, an account number or a file name, which has to wrap somewhere.
  const MAX_WORD_LENGTH = 14;
  const UNFOCUSED_TAB = '[aria-hidden="true"]:has([role="heading"])';
  const WORD = /[\p{L}\p{M}\p{N}₹,.@_]+/gu;

  function getLineRects(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(rect => rect.width > 0);
  }

  function overflowsAncestor(text) {
    const rect = text.getBoundingClientRect();
    let scrollsX = false;
    let scrollsY = false;
    // A negative margin extends a box past its ancestors on purpose.
    let bleed = 0;
    for (let box = text.parentElement; box; box = box.parentElement) {
      const {overflowX, overflowY, position, marginLeft} =
        getComputedStyle(box);
      const {left, right, top, bottom} = box.getBoundingClientRect();
      scrollsX ||= overflowX === 'auto';
      scrollsY ||= overflowY === 'auto';
      const excessX = Math.max(left - rect.left, rect.right - right) - bleed;
      const excessY = Math.max(top - rect.top, rect.bottom - bottom);
      if (
        (!scrollsX && excessX > TOLERANCE) ||
        (!scrollsY && excessY > TOLERANCE)
      ) {
        return true;
      }
      if (position === 'fixed') {
        break;
      }
      bleed += Math.max(-parseFloat(marginLeft), 0);
    }
    return false;
  }

  function isTruncated(text) {
    return (
      getComputedStyle(text).textOverflow === 'ellipsis' &&
      (text.scrollWidth > text.clientWidth + TOLERANCE ||
        text.scrollHeight > text.clientHeight * 1.2)
    );
  }

  function findProblem(node) {
    const text = node.parentElement.closest('[dir="auto"]');
    if (!text) {
      return 'is outside a Text, which is an error on a phone';
    }
    if (overflowsAncestor(text)) {
      return 'overflows its container';
    }
    // A card may end in an ellipsis, because it opens the whole text.
    if (isTruncated(text) && !text.closest('[role="button"]')) {
      return 'is truncated';
    }
    const splitWord = [...node.data.matchAll(WORD)].find(
      ({0: word, index}) =>
        word.length <= MAX_WORD_LENGTH &&
        new Set(
          getLineRects(node, index, index + word.length).map(rect => rect.top),
        ).size > 1,
    );
    return splitWord && `wraps inside "${splitWord[0]}"`;
  }

  const problems = new Set();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const isVisible =
      node.data.trim() &&
      node.parentElement.checkVisibility({visibilityProperty: true}) &&
      !node.parentElement.closest(`textarea, ${UNFOCUSED_TAB}`);
    const problem = isVisible && findProblem(node);
    if (problem) {
      problems.add(`"${node.data.slice(0, 40)}" ${problem}`);
    }
  }
  return [...problems];
}

/** Lists the pages and sheets whose pinned parts leave the scrolling content less than `minimumHeight`. */
export function findShortScrollAreas(minimumHeight) {
  return [...document.querySelectorAll('div[tabindex="0"]')]
    .filter(area => area.checkVisibility({visibilityProperty: true}))
    .filter(area => getComputedStyle(area).overflowY === 'auto')
    .filter(
      ({clientHeight, scrollHeight}) =>
        clientHeight < Math.min(scrollHeight, minimumHeight),
    )
    .map(({clientHeight}) => `the scroll area is ${clientHeight} high`);
}
