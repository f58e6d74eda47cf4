import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { PROJECT_ROOT } from '../../dev/scripts/settings';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '../../src/theme/typography';

const REGULAR = { width: 390, height: 844 };
const SMALL = { width: 320, height: 568 };
const SETTLE_MS = 350;

const VARIANTS = [
  { name: 'light-390', colorScheme: 'light', viewport: REGULAR, isScanned: true },
  { name: 'dark-390', colorScheme: 'dark', viewport: REGULAR, isScanned: true },
  { name: 'light-320', colorScheme: 'light', viewport: SMALL },
  { name: 'dark-320', colorScheme: 'dark', viewport: SMALL },
  { name: 'large-text-390', colorScheme: 'light', viewport: REGULAR, hasLargeText: true },
] as const;

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** Saves the current screen in each variant to `screenshots/`, and scans it in both themes. */
export async function captureScreen(page: Page, screenName: string) {
  for (const variant of VARIANTS) {
    await page.setViewportSize(variant.viewport);
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    const largeTextStyle = 'hasLargeText' in variant ? await enlargeText(page) : null;
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({
      path: `${PROJECT_ROOT}/screenshots/${screenName}.${variant.name}.png`,
    });
    await largeTextStyle?.evaluate(element => element.parentNode?.removeChild(element));
    if ('isScanned' in variant) await expectAccessible(page, `${screenName}.${variant.name}`);
  }
}

async function expectAccessible(page: Page, description: string) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  const summaries = violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  expect.soft(summaries, description).toEqual([]);
}

/** A browser has no system text size, so this overrides each text size rule of the page. */
async function enlargeText(page: Page) {
  const content = await page.evaluate(
    ({ fontScale, compactFontScale }) => {
      const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
      return rules
        .filter(rule => rule instanceof CSSStyleRule)
        .flatMap(({ selectorText, style }) =>
          ['font-size', 'line-height'].flatMap(property => {
            const value = style.getPropertyValue(property);
            if (!selectorText.startsWith('.r-') || !value.endsWith('px')) return [];
            return [
              `body ${selectorText} { ${property}: calc(${value} * ${fontScale}) }`,
              `${selectorText}[data-testid=compact-text] { ${property}: calc(${value} * ${compactFontScale}) }`,
              `${selectorText}[data-testid=fixed-text] { ${property}: ${value} }`,
            ];
          }),
        )
        .join('\n');
    },
    { fontScale: MAX_FONT_SCALE, compactFontScale: MAX_COMPACT_FONT_SCALE },
  );
  return page.addStyleTag({ content });
}
