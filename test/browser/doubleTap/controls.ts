/**
 * Runs in the page. Lists the enabled buttons, rows, fields and tap areas of the top screen or
 * sheet. A control's `id` is the same after a restart and in another layout.
 */
export function listControls() {
  const selector = `button, input, [role=button], [role=radio], [role=checkbox], [role=switch],
    [data-testid^=half-], [data-testid=sheet-backdrop]`;
  const nameCounts = new Map();
  return [...document.getElementById('root').querySelectorAll(selector)]
    .filter(element => !element.parentElement.closest('[aria-hidden=true]'))
    .filter(element => element.ariaDisabled !== 'true')
    .map(element => {
      const name = element.dataset.testid ?? element.ariaLabel ?? element.textContent;
      nameCounts.set(name, (nameCounts.get(name) ?? 0) + 1);
      return {
        element,
        name,
        ordinal: nameCounts.get(name),
        id: `${name} #${nameCounts.get(name)}`,
      };
    });
}
