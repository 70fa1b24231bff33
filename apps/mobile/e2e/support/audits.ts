import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`)
  );
  expect(found, 'axe-core violations').toEqual([]);
}

/** Runs in the page. Lists text and controls that are cut off where no scrolling reveals them. */
function findClipped() {
  const SLACK = 2;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right', size: 'width' },
    { overflow: 'overflowY', start: 'top', end: 'bottom', size: 'height' },
  ] as const;

  const isCutOff = (box: DOMRect, container: Element | null) =>
    AXES.some(({ overflow, start, end, size }) => {
      // A glyph's box is taller than its ink, and may stand out of a tight line.
      const slack = size === 'height' ? Math.max(SLACK, Math.min(box.height / 5, 8)) : SLACK;
      for (let parent = container; parent; parent = parent.parentElement) {
        const mode = getComputedStyle(parent)[overflow];
        if (mode === 'auto' || mode === 'scroll') return false;
        if (mode === 'visible') continue;
        const frame = parent.getBoundingClientRect();
        // Text for screen readers alone sits in a box of one pixel.
        if (frame[size] <= 1) return false;
        if (box[start] < frame[start] - slack || box[end] > frame[end] + slack) return true;
      }
      return false;
    });

  const clipped = new Set<string>();
  for (const element of document.body.querySelectorAll('*')) {
    const shown = element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    if (!shown || element.closest('[aria-hidden="true"], [inert], svg')) continue;
    const name = element.ariaLabel ?? element.textContent!.slice(0, 60);
    if (element instanceof HTMLTextAreaElement) {
      if (element.scrollHeight > element.clientHeight + SLACK) clipped.add(name);
    } else {
      for (const node of element.childNodes) {
        if (node.nodeType !== Node.TEXT_NODE || !node.textContent!.trim()) continue;
        const range = document.createRange();
        range.selectNodeContents(node);
        if (isCutOff(range.getBoundingClientRect(), element)) clipped.add(name);
      }
    }
    const isControl = element.matches('button, input, textarea, [tabindex="0"]');
    if (isControl && isCutOff(element.getBoundingClientRect(), element.parentElement)) {
      clipped.add(name);
    }
  }
  return [...clipped];
}

export function setTextScale(page: Page, percent: number) {
  return page.evaluate((size) => (document.documentElement.style.fontSize = size), `${percent}%`);
}

/** Checks the screen as it is, 320 px wide, and with text at 200%. */
export async function expectNothingClipped(page: Page) {
  const viewport = page.viewportSize()!;
  const check = (message: string) =>
    expect.poll(() => page.evaluate(findClipped), { message, timeout: 5000 }).toEqual([]);

  await check('clipped');
  await page.setViewportSize({ width: 320, height: 568 });
  await check('clipped at 320 px');
  await page.setViewportSize(viewport);
  await setTextScale(page, 200);
  await check('clipped with text at 200%');
  await setTextScale(page, 100);
}
