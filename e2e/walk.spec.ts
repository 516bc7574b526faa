import { seededRandom } from '../test/seededRandom';
import { SEED, sized } from '../test/soak';
import { expect, test } from './app';

const WALKS = sized(2, 20);
const ACTIONS_PER_WALK = sized(150, 500);

const ODD_TEXT = ['', ' ', '0', '1/2', '99999', "'; DROP TABLE doses; --", '<b>&', '布洛芬 💊', 'x'.repeat(70)];
const LIKELY_TEXT: [RegExp, string[]][] = [
  [/^datetime-local/, ['2027-01-12T02:00', '2027-01-11T21:00', '2026-11-01T08:00', '2027-01-12T23:50']],
  [/^date/, ['2027-01-12', '2027-01-30', '2024-02-29']],
  [/^time/, ['04:00', '08:00', '20:00']],
  [/amount|Hours|Minutes|Repeat/i, ['1', '2', '6']],
  [/DELETE/, ['DELETE']],
  [
    /Summary/,
    [
      'Tue 02:15 - ibuprofen 5ml\n01:00 Calpol 2,5 ml\n1/2 tablet',
      'Child: Ada\nMon 11 Jan 2027\nMon 23:05 – Ibuprofen 2.5 mL',
    ],
  ],
  [/./, ['Ibuprofen', 'Paracetamol syrup', 'Mia']],
];

/** Runs in the page: picks one of the controls that a parent could use now, favouring those that commit something. */
const chooseControl = ([where, roll]) => {
  const usable = [
    ...document.querySelectorAll(
      `${where} :is(button, input, select, textarea, [role=radio], [role=switch], [role=checkbox], [role=tab])`,
    ),
  ].filter(
    node =>
      node.checkVisibility() && !node.disabled && !node.closest('[aria-hidden="true"]') && node.textContent !== 'Reset',
  );
  const weighted = usable.flatMap(node =>
    Array(/^(Save|Add \d|Undo)/.test(node.ariaLabel ?? node.textContent) ? 4 : 1).fill(node),
  );
  return weighted[Math.floor(roll * weighted.length)];
};

const WAY_OUT =
  'main :is([aria-label="Back"], [role=tab], [aria-label="I understand"], [role=dialog] button):not([aria-hidden="true"] *)';

for (let walk = 0; walk < WALKS; walk++) {
  test(`random walk ${walk + 1} meets no crash, console error or dead end`, async ({ app, page }) => {
    test.setTimeout(ACTIONS_PER_WALK * 3000);
    const random = seededRandom(SEED + walk * 7919);
    const pick = items => items[Math.floor(random() * items.length)];
    const trail = [];
    await app.simulate('Load sample family');

    for (let action = 0; action < ACTIONS_PER_WALK; action++) {
      await expect(page.locator(WAY_OUT).first(), trail.slice(-15).join(' > ')).toBeVisible();
      const control = await page.evaluateHandle(chooseControl, [random() < 0.08 ? 'aside' : 'main', random()]);
      const { tag, type, name, options } = await control.evaluate(node => ({
        tag: node.tagName,
        type: node.type,
        name: node.ariaLabel ?? node.parentElement.textContent,
        options: node.length,
      }));
      trail.push(name);
      if (tag === 'SELECT') {
        await control.selectOption({ index: Math.floor(random() * options) });
      } else if (/INPUT|TEXTAREA/.test(tag) && type !== 'checkbox') {
        const [, likely] = LIKELY_TEXT.find(([pattern]) => pattern.test(`${type} ${name}`));
        await control.fill(pick(type.startsWith('text') && random() < 0.2 ? ODD_TEXT : likely));
      } else {
        await control.evaluate(node => node.click());
      }
      await page.evaluate(stopFailing => {
        document.querySelector('dialog')?.close();
        const failWrites = [...document.querySelectorAll('aside input')].at(-1);
        return stopFailing && failWrites.checked && failWrites.click();
      }, random() < 0.1);
      expect(app.problems, trail.slice(-15).join(' > ')).toEqual([]);
    }
  });
}
