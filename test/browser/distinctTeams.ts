/**
 * Runs in the page. Lists the texts in which "Riverside Juniors A" or "B" is drawn, in full or
 * shortened, without the last letter that tells it from the other.
 */
export function findIndistinctTeams() {
  if (!/Riverside Juniors [AB]\b/.test(document.body.innerHTML)) {
    return [];
  }
  const root = document.querySelector('[aria-modal]') ?? document.body;

  function isLetterClipped(node, index) {
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + 1);
    const letter = range.getBoundingClientRect();
    const element = node.parentElement.closest('[dir]');
    const box = element.getBoundingClientRect();
    const { overflowX, fontSize } = getComputedStyle(element);
    const ellipsisWidth = element.scrollWidth > element.clientWidth + 1 ? parseFloat(fontSize) : 0;
    return (
      overflowX !== 'visible' &&
      (letter.right > box.right - ellipsisWidth + 1 || letter.top + letter.height / 2 > box.bottom)
    );
  }

  const faults = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (!node.parentElement.checkVisibility({ visibilityProperty: true, opacityProperty: true })) {
      continue;
    }
    for (const name of node.data.matchAll(/\b(?:Riv[a-z…]*(?: J[a-z…]*)?|RJ) ?([AB]\b)?/g)) {
      if (!name[1] || isLetterClipped(node, name.index + name[0].length - 1)) {
        faults.push(`Team cannot be told from its opponent: ${node.data}`);
      }
    }
  }
  return faults;
}
