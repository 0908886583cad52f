import { Dimensions } from 'react-native';

export const FONT_SCALE_KEY = 'preview.fontScale';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

// react-native-web drops this prop, so it is read from the component tree. Nested text inherits it.
function getMaxFontScale(element: Element): number {
  const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber$')) ?? '';
  let fiber: Fiber | null = Reflect.get(element, fiberKey);
  while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps?.maxFontSizeMultiplier ?? Infinity;
}

/** Imitates the phone's text size setting, which a browser does not have. Call it before rendering. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = fontScale;
  });

  const scaledFontSizes = new WeakMap<Element, string>();
  const scaleTextElements = (): void => {
    for (const element of document.querySelectorAll<HTMLElement>(
      '[style*="font-size"]:not(svg *)',
    )) {
      const { style } = element;
      if (scaledFontSizes.get(element) !== style.fontSize) {
        const scale = Math.min(fontScale, getMaxFontScale(element));
        style.fontSize = `${parseFloat(style.fontSize) * scale}px`;
        style.lineHeight = `${parseFloat(style.lineHeight) * scale}px`;
        scaledFontSizes.set(element, style.fontSize);
      }
    }
  };
  new MutationObserver(scaleTextElements).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['style'],
  });
}
