import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { ChartCanvas } from '../../src/components/Charts/ChartCanvas';

const CHART_LAYOUT = { x: 0, y: 0, width: 318, height: 164 };

function isTouchBlocked(element) {
  return (
    element !== null && (element.props.pointerEvents === 'none' || isTouchBlocked(element.parent))
  );
}

function findControl(name) {
  return waitFor(
    () => {
      // A sheet or a tab bar renders after the content that it covers.
      const element = screen.queryAllByLabelText(name).at(-1) ?? screen.queryAllByText(name).at(-1);
      expect(element).toBeDefined();
      expect(isTouchBlocked(element)).toBe(false);
      expect(element).toBeEnabled();
      return element;
    },
    { interval: 10 },
  );
}

/** `step` is the label or text of a control to press, or a field's `label` and its `text`. */
export async function performStep(step) {
  const control = await findControl(step.label ?? step);
  expectStringsInsideText();
  if (step.label) {
    await fireEventAsync.changeText(control, step.text);
  } else {
    await fireEventAsync.press(control);
  }
}

export async function performSteps(...steps) {
  for (const step of steps) {
    await performStep(step);
  }
}

/** Types `text` and presses the keyboard's return key. */
export async function submitField(label, text) {
  await performStep({ label, text });
  await fireEventAsync(await findControl(label), 'submitEditing', { nativeEvent: { text } });
}

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export function waitUntilAbsent(text) {
  // Comparing the count keeps each failed attempt from formatting an element tree.
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Jest has no layout engine, and a chart draws nothing until it has a width. */
export async function layOutCharts() {
  for (const canvas of screen.UNSAFE_queryAllByType(ChartCanvas)) {
    await fireEventAsync(canvas.children[0], 'layout', { nativeEvent: { layout: CHART_LAYOUT } });
  }
}

function listStringsOutsideText(nodes) {
  return nodes.flatMap(node => {
    if (typeof node === 'string') {
      return [node];
    }
    const children = node.children ?? [];
    return listStringsOutsideText(
      node.type === 'Text' ? children.filter(child => typeof child !== 'string') : children,
    );
  });
}

/** A browser accepts a string in any element, but React Native only in a Text. */
export function expectStringsInsideText() {
  expect(listStringsOutsideText([screen.toJSON()].flat())).toEqual([]);
}

export function expectCheckedOptions(role, expectedTexts) {
  const options = screen.getAllByRole(role, { checked: true });
  expect(options.length).toBe(expectedTexts.length);
  expectedTexts.forEach((text, index) => expect(options[index]).toHaveTextContent(text));
}
