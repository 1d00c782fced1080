import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import {
  button,
  checkbox,
  clipboard,
  field,
  isNarrow,
  launch,
  openRow,
  openTab,
  radio,
  shows,
} from '../support/browser';
import { bareHeater, completeHeater, queueHeaters } from '../support/heaters';

const HEATERS = [
  ...queueHeaters(),
  bareHeater({ label: 'Flat 12, second floor', valveHoseAction: 'gas off, spigot still drips' }),
  completeHeater({ label: 'Filed short', status: 'filed', locationNote: '' }),
];
const TABS = ['Plan', 'Review', 'Export', 'Settings', 'Rows'];

/** Calls `look` on each screen, empty and filled, and on a dialog, an error and the Undo bar. */
async function onEveryScreen(page, look) {
  for (const heaters of [[], HEATERS]) {
    await launch(page, heaters);
    for (const tab of TABS) {
      await openTab(page, tab);
      await look(`${tab} with ${heaters.length} heaters`);
    }
  }
  await openRow(page, 'Flat 12, second floor');
  await field(page, 'Location note').fill('x'.repeat(81));
  await radio(page, 'Status', 'Filed').click();
  await look('editor');
  await button(page, 'Delete heater').click();
  await look('dialog');
  await button(page, 'Delete').click();
  await look('Undo');
  await page.goto('/nowhere');
  await shows(page, 'Not in this notebook');
  await look('wrong link');
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious in the ${colorScheme} scheme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await onEveryScreen(page, async (screen) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      expect.soft(serious, screen).toEqual([]);
    });
  });
}

/** Text that spills from its own box, or sideways from one that clips it. */
function findCutOffText() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const cut = [];
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!node.data.trim() || !node.parentElement.checkVisibility()) continue;
    const range = document.createRange();
    range.selectNode(node);
    const { left, right, width } = range.getBoundingClientRect();
    for (let box = node.parentElement; box && width > 0; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      const edges = box.getBoundingClientRect();
      const sideways = left < edges.left - 1 || right > edges.right + 1;
      const below = box === node.parentElement && box.scrollHeight > box.clientHeight + 4;
      if ((overflowX !== 'visible' && sideways) || (overflowY === 'hidden' && below)) {
        cut.push(node.data);
      }
    }
  }
  return [...new Set(cut)];
}

test('at 200% text size nothing is cut off', async ({ page }) => {
  await page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '200%')),
  );
  await onEveryScreen(page, async (screen) => {
    await expect
      .configure({ soft: true })
      .poll(() => page.evaluate(findCutOffText), screen)
      .toEqual([]);
  });
});

test('the core job can be done by keyboard alone', async ({ page }) => {
  const { keyboard } = page;
  async function tabTo(control) {
    await control.waitFor();
    for (let presses = 0; presses < 60; presses++) {
      if (await control.evaluate((element) => element === document.activeElement)) return;
      await keyboard.press('Tab');
    }
    throw new Error(`Tab never reached ${control}`);
  }
  async function press(control, key) {
    await tabTo(control);
    await keyboard.press(key);
  }
  await launch(page);
  await press(button(page, 'Add heater'), 'Enter');
  await expect(field(page, 'Label')).toBeFocused();
  for (const line of ['Attic', 'Loft', 'March']) await keyboard.type(`${line}\n`, { delay: 10 });
  await keyboard.type('Sandy');
  await press(radio(page, 'Clarity level', 'Unknown'), 'ArrowLeft');
  await tabTo(field(page, 'Valve or hose action'));
  await keyboard.type('Hose ready');
  await press(checkbox(page, 'Area protected'), 'Space');
  await press(radio(page, 'Priority', 'Medium'), 'ArrowRight');
  await press(button(page, isNarrow(page) ? 'Back' : 'Close editor'), 'Enter');
  await press(page.getByRole('tab', { name: 'Plan' }), 'Enter');
  await press(button(page, 'Copy queue'), 'Enter');
  await expect(page.getByRole('alert')).toHaveText('Copied 1 action');
  expect(await clipboard(page)).toBe(
    '[10] Flush soon — Attic — Finish flush checklist (1/5), then flush',
  );
});
