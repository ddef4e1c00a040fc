import type { BrowserContext, Page } from 'playwright-core';

/** Grows every text as a phone's font scale would, each as far as its own cap. Icons and the header bar stay. */
export async function enlargeText(context: BrowserContext, scale: number) {
  // react-native-web reports a fixed font scale, which some layouts ask for.
  await context.route('**/_expo/static/js/**/*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replaceAll('fontScale:1,', `fontScale:${scale},`) });
  });
  await context.addInitScript(`{
    const grown = new WeakSet();
    new MutationObserver(() => {
      const texts = [...document.querySelectorAll('[data-text-cap], input, textarea')].filter((text) => !grown.has(text));
      const sizes = texts.map((text) => {
        const { fontSize, lineHeight } = getComputedStyle(text);
        return { fontSize, lineHeight };
      });
      texts.forEach((text, index) => {
        grown.add(text);
        const factor = Math.min(${scale}, Number(text.dataset.textCap) || Infinity);
        for (const [name, size] of Object.entries(sizes[index]))
          if (size.endsWith('px')) text.style[name] = parseFloat(size) * factor + 'px';
      });
    }).observe(document, { childList: true, subtree: true });
  }`);
}

/** Texts that are cut off sideways, or that no scrolling brings into view. An ellipsis is deliberate, and passes. */
export function textFaults(page: Page): Promise<string[]> {
  return page.evaluate(`[...document.querySelectorAll('[data-text-cap]')]
    .filter((text) => text.checkVisibility({ visibilityProperty: true }) && !text.closest('.leaflet-container'))
    .flatMap((text) => {
      const fault = (what) => [what + ': ' + text.textContent.slice(0, 60)];
      const shortened = getComputedStyle(text).textOverflow === 'ellipsis';
      if (!shortened && text.scrollWidth > text.clientWidth + 1 && text.clientWidth > 0) return fault('overflows');
      const box = text.getBoundingClientRect();
      let [slides, scrolls] = [false, false];
      for (let outer = text.parentElement; outer; outer = outer.parentElement) {
        const { overflowX, overflowY, display } = getComputedStyle(outer);
        if (display === 'contents') continue;
        const root = outer === document.documentElement;
        const edge = root ? new DOMRect(0, 0, innerWidth, innerHeight) : outer.getBoundingClientRect();
        slides ||= !root && /auto|scroll/.test(overflowX);
        if (!scrolls && !root && /auto|scroll/.test(overflowY)) {
          scrolls = true;
          if (outer.scrollHeight > outer.clientHeight + 1 && outer.clientHeight < 88) return fault('no room to scroll');
        }
        if (!slides && (root || overflowX === 'hidden') && (box.left < edge.left - 1 || box.right > edge.right + 1))
          return fault('cut off sideways');
        if (!scrolls && (root || overflowY === 'hidden') && (box.top < edge.top - 1 || box.bottom > edge.bottom + 1))
          return fault('out of reach');
      }
      return [];
    })`);
}
