import { AxeBuilder } from '@axe-core/playwright';
import { getButton, getField, getText } from './support/actions';
import { expect, test } from './support/fixtures';
import { visitScreens } from './support/visitScreens';

/** Runs in the page. Returns the text that extends sideways past its element, a button or the window. */
function findClippedText() {
  const clippedTexts = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const range = document.createRange();
    range.selectNode(node);
    const text = range.getBoundingClientRect();
    // A space at the end of a wrapped line hangs outside the box.
    const tolerance = parseFloat(getComputedStyle(node.parentElement).fontSize) / 3;
    for (let element = node.parentElement; element && text.width > 0; element = element.parentElement) {
      const { overflowX, textOverflow, display } = getComputedStyle(element);
      if (overflowX === 'auto' || textOverflow === 'ellipsis') break;
      const box = element.getBoundingClientRect();
      if (
        display !== 'contents' &&
        (text.left < box.left - tolerance || text.right > box.right + tolerance)
      ) {
        clippedTexts.push(node.textContent);
        break;
      }
    }
  }
  return clippedTexts;
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing on any screen in the ${colorScheme} theme`, async ({ page }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });

    await visitScreens(page, {}, async (screenName) => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          screenName,
        )
        .toEqual([]);
    });
  });
}

for (const [language, textScale] of [
  ['de', 1],
  ['de', 2],
  ['ar', 1],
]) {
  test(`nothing clips at 320 points in ${language} at text scale ${textScale}`, async ({ page }) => {
    test.slow();
    await page.setViewportSize({ width: 320, height: 640 });

    await visitScreens(page, { language, textScale }, async (screenName) => {
      expect.soft(await page.evaluate(findClippedText), screenName).toEqual([]);
    });
  });
}

test('a word can be looked up, saved and studied with the keyboard alone', async ({ page }) => {
  async function focusWithTab(locator) {
    await expect(async () => {
      await page.keyboard.press('Tab');
      await expect(locator).toBeFocused({ timeout: 100 });
    }).toPass({ intervals: [0], timeout: 30_000 });
  }
  async function activateControl(locator) {
    await focusWithTab(locator);
    await page.keyboard.press('Enter');
  }
  await page.goto('/');

  await activateControl(getButton(page, 'Start learning'));
  await activateControl(page.getByRole('tab', { name: 'Translate' }));
  await focusWithTab(getField(page, 'Word or expression'));
  await page.keyboard.type('ephemeral\n');
  await activateControl(getButton(page, 'Add to wordbook'));
  await activateControl(page.getByRole('tab', { name: 'Home' }));
  for (const name of ['Study all due', 'Show answer', /^Easy/]) await activateControl(getButton(page, name));

  await expect(getText(page, 'Well done!')).toBeVisible();
});
