import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './app';
import { tour } from './tour';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page: controls under 48 pt, and text that is cut off or runs off the screen. */
const layoutFaults = () => {
  const shown = selector =>
    [...document.querySelectorAll(`main ${selector}`)].filter(
      node => node.checkVisibility() && !node.closest('[aria-hidden="true"]'),
    );
  const scrollsSideways = node =>
    node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  const small = shown(
    ':is(button, input, select, textarea, [role=radio], [role=switch], [role=checkbox], [role=tab])',
  ).filter(node => Math.min(node.offsetWidth, node.offsetHeight) < 48);
  const cut = shown('div[dir=auto]').filter(node => {
    const { left, right } = node.getBoundingClientRect();
    const [height, clamp] = [node.clientHeight, node.style.webkitLineClamp];
    node.style.webkitLineClamp = 'unset';
    const overflows = node.scrollWidth > node.clientWidth + 1 || node.scrollHeight > height + 4;
    node.style.webkitLineClamp = clamp;
    // A child's name may be shortened in the header and on Save. Nothing else may.
    return (
      (overflows && !/^(Save for )?Maximiliana\D*$/.test(node.textContent)) ||
      (scrollsSideways(node) ? right - left > innerWidth : left < 0 || right > innerWidth)
    );
  });
  return [
    ...small.map(node => `small: ${node.outerHTML.slice(0, 120)}`),
    ...cut.map(node => `cut: ${node.textContent}`),
  ];
};

/** Runs in the page: doubles every font size and line height, as a phone's text setting does. Icons stay as they are. */
const doubleText = () => {
  const doubled = new WeakSet();
  const apply = () => {
    const fresh = [...document.querySelectorAll('main :is([dir], span, input, select, textarea)')].filter(
      node => !doubled.has(node),
    );
    fresh
      .map(node => [node, ...['fontFamily', 'fontSize', 'lineHeight'].map(name => getComputedStyle(node)[name])])
      .forEach(([node, family, size, height]) => {
        doubled.add(node);
        if (!family.includes('Icons')) {
          node.style.setProperty('font-size', `${parseFloat(size) * 2}px`, 'important');
          node.style.setProperty('line-height', `${parseFloat(height) * 2}px`, 'important');
        }
      });
  };
  new MutationObserver(apply).observe(document.body, { childList: true, subtree: true });
  apply();
};

const inspectLayout = async (app, name) => {
  await app.page.waitForTimeout(200);
  await app.page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  expect.soft(await app.page.evaluate(layoutFaults), name).toEqual([]);
};

test.use({ viewport: { width: 390, height: 844 }, contextOptions: { reducedMotion: 'reduce' } });
test.describe.configure({ timeout: 600_000 });

for (const appearance of ['Dark', 'Light']) {
  test(`every screen and dialog meets WCAG 2.2 AA in ${appearance}`, async ({ app }) => {
    const inspect = async name => {
      await inspectLayout(app, name);
      const { violations } = await new AxeBuilder({ page: app.page }).withTags(WCAG_22_AA).analyze();
      expect
        .soft(
          violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`)),
          name,
        )
        .toEqual([]);
    };
    await tour(app, inspect, appearance);
  });
}

test('every screen works at 320 pt wide with 200% text', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.page.evaluate(doubleText);
  await tour(app, name => inspectLayout(app, name));
});
