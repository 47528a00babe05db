import type { Page } from "@playwright/test";

/** A node of React's tree, which holds the props that react-native-web leaves out of the DOM. */
interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. Scales each text as it is added, up to its `maxFontSizeMultiplier`. */
function scaleTexts(fontScale: number) {
  const scaledElements = new WeakSet<Element>();

  function getScale(element: Element) {
    const [, host] = Object.entries(element).find(([key]) => key.startsWith("__reactFiber")) ?? [];
    let fiber: Fiber | null = host?.return;
    while (fiber && typeof fiber.type !== "string") {
      const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (maxScale) return Math.min(maxScale, fontScale);
      fiber = fiber.return;
    }
    return fontScale;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"], input')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const style = getComputedStyle(element);
      const [fontSize, lineHeight] = [style.fontSize, style.lineHeight].map(parseFloat);
      element.style.fontSize = `${fontSize * getScale(element)}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * getScale(element)}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Emulates a phone's font scale, which react-native-web fixes at 1. Call it before `openApp`. */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript(scaleTexts, fontScale);
  await page.route(/\/(index|__common)-\w+\.js$/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll("fontScale:1,", `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
}
