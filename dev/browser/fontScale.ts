import { Dimensions } from 'react-native';

export const FONT_SCALE_KEY = 'preview.fontScale';

const TEXT_SELECTOR = '[dir=auto], [dir=auto] span';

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

function scaleText(element: HTMLElement, scale: number): void {
  Object.assign(element.style, { fontSize: '', lineHeight: '' });
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
  element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
}

/** Imitates the phone's text size setting, which a browser does not have. Call it before rendering. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = fontScale;
  });

  // A text's size comes from its classes, so it is scaled again only when they change.
  const scaledClassNames = new WeakMap<Element, string>();
  const scaleChangedTexts = (): void => {
    const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].filter(
      element => scaledClassNames.get(element) !== element.className,
    );
    for (const element of elements) {
      scaleText(element, Math.min(fontScale, getMaxFontScale(element)));
      scaledClassNames.set(element, element.className);
    }
  };
  new MutationObserver(scaleChangedTexts).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class'],
  });
}
