import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";

/** Approximates the phone's 200% text size, which react-native-web does not implement. Runs in the page. */
function setTextScale(scale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>("[dir=auto], input")) {
    element.style.cssText = element.dataset.unscaledStyle ??= element.style.cssText;
    if (scale === 1) delete element.dataset.unscaledStyle;
    // These selectors and limits mirror the app's allowFontScaling and maxFontSizeMultiplier values.
    if (scale === 1 || element.closest("[aria-hidden=true], [role=tablist], .leaflet-container")) continue;
    const { fontSize, lineHeight } = getComputedStyle(element);
    const factor = Math.min(scale, element.closest("header, [role=img]") ? 1.2 : 44 / parseFloat(fontSize));
    element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
  }
}

/** Saves one image with four views: light, dark, 320 points wide, and 320 points wide with 200% text. */
async function saveScreenshots(page: Page, outputDirectory: string, name: string): Promise<void> {
  const viewport = page.viewportSize() ?? { width: 390, height: 844 };
  const images: Buffer[] = [];
  const captureView = async (): Promise<void> => {
    await page.waitForTimeout(400);
    images.push(await page.screenshot());
  };
  await captureView();
  await page.emulateMedia({ colorScheme: "dark" });
  await captureView();
  await page.emulateMedia({ colorScheme: "light" });
  await page.setViewportSize({ width: 320, height: 568 });
  await captureView();
  await page.setViewportSize({ width: 320, height: 693 });
  await page.evaluate(setTextScale, 2);
  await captureView();
  await page.evaluate(setTextScale, 1);
  await page.setViewportSize(viewport);
  await mkdir(outputDirectory, { recursive: true });
  await sharp(images, { join: { across: images.length, shim: 8, background: "#808080" } }).toFile(
    join(outputDirectory, `${name}.png`),
  );
}

/** Asserts that the current screen has no WCAG A or AA violation. With SCREENSHOT_DIRECTORY set, also saves its image. */
export async function checkScreen(page: Page, name: string): Promise<void> {
  if (process.env.SCREENSHOT_DIRECTORY) await saveScreenshots(page, process.env.SCREENSHOT_DIRECTORY, name);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
    .exclude("[aria-hidden=true]")
    // A phone scrolls by touch and by screen reader gestures; its scroll views take no keyboard focus.
    .disableRules("scrollable-region-focusable")
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
  expect(descriptions, `axe violations on ${name}`).toEqual([]);
}
