import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createI18n } from '../../app/locales';
import { languageSchema } from '../../models/language';
import { test as base, expect } from '../../tests/support/browser';

// These rules concern the preview's HTML document, which a phone doesn't have.
const DOCUMENT_RULES = [
  'document-title',
  'html-has-lang',
  'meta-viewport',
  'scrollable-region-focusable',
  'aria-hidden-focus',
];

/** Lets the animations that run in JavaScript finish. */
const SETTLE_MS = 450;

interface ScreenshotFixtures {
  /** Translates `namespace:key` into the project's language. */
  t: TFunction;
  /** Saves .screenshots/<language>/<name>.png (in English also in dark) and runs axe-core. */
  capture(page: Page, name: string): Promise<void>;
}

export const test = base.extend<ScreenshotFixtures>({
  t: async ({}, provide, { project }) => provide(createI18n(languageSchema.parse(project.name)).t),

  capture: async ({}, provide, { project }) => {
    async function saveScreenshot(page: Page, path: string): Promise<void> {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path });
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withTags(['wcag2a', 'wcag2aa'])
        .disableRules(DOCUMENT_RULES)
        .analyze();
      const findings = violations.flatMap(({ id, nodes }) =>
        nodes.map(
          (node) =>
            `${id}: ${node.any[0]?.message ?? ''} ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
        ),
      );
      expect.soft(findings, `axe-core on ${path}`).toEqual([]);
    }

    await provide(async (page, name) => {
      await saveScreenshot(page, `.screenshots/${project.name}/${name}.png`);
      if (project.name !== 'en') return;
      await page.emulateMedia({ colorScheme: 'dark' });
      await saveScreenshot(page, `.screenshots/en-dark/${name}.png`);
      await page.emulateMedia({ colorScheme: 'light' });
      await page.waitForTimeout(SETTLE_MS);
    });
  },
});
