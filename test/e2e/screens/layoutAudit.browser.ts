// Runs in the page. Measures the topmost modal, or the visible screen if there is none.
const minimumTargetSize = 48;
const tolerance = 1;
const controlSelector =
  '[role=button], [role=tab], [role=radio], [role=checkbox], [role=link], input, textarea';

const describeElement = element =>
  `"${(element.ariaLabel || element.textContent || element.tagName).slice(0, 50)}"`;

function listVisibleElements(selector) {
  const root = [...document.querySelectorAll('#app, [aria-modal=true]')].at(-1);
  return [...root.querySelectorAll(selector)].filter(
    element =>
      element.checkVisibility({ visibilityProperty: true }) &&
      !element.parentElement.closest('[aria-hidden=true]'),
  );
}

function findControlDefects(control) {
  const { width, height } = control.getBoundingClientRect();
  return [
    !(control.ariaLabel || control.textContent).trim() && 'has no accessible name',
    Math.min(width, height) < minimumTargetSize - 0.5 && `has a ${width}×${height} target`,
  ];
}

/** Whether an ancestor cuts `box` off along an axis on which the user cannot scroll to it. */
function isClipped(element, box, [overflow, start, end]) {
  for (let parent = element.parentElement; parent; parent = parent.parentElement) {
    const mode = getComputedStyle(parent)[overflow];
    const bounds = parent.getBoundingClientRect();
    if (mode === 'auto' || mode === 'scroll') {
      return bounds[end] - bounds[start] < minimumTargetSize;
    }
    const isOutside = box[start] < bounds[start] - tolerance || box[end] > bounds[end] + tolerance;
    if (mode !== 'visible' && isOutside) {
      return true;
    }
  }
  return false;
}

/** Whether `box` crosses the side of a card, input or button around it. */
function crossesBorder(element, box) {
  for (let parent = element.parentElement; parent; parent = parent.parentElement) {
    const { borderTopLeftRadius, overflowX } = getComputedStyle(parent);
    if (overflowX !== 'visible') {
      return false;
    }
    const { left, right } = parent.getBoundingClientRect();
    if (borderTopLeftRadius !== '0px') {
      return box.left < left - tolerance || box.right > right + tolerance;
    }
  }
  return false;
}

const findOverflowDefects = (element, box) => [
  isClipped(element, box, ['overflowX', 'left', 'right']) && 'is clipped horizontally',
  isClipped(element, box, ['overflowY', 'top', 'bottom']) && 'is clipped vertically',
  crossesBorder(element, box) && 'overflows its container',
];

function selectText(node, start = 0, end = node.length) {
  const range = new Range();
  range.setStart(node, start);
  range.setEnd(node, end);
  return range;
}

function findTextDefects(element) {
  // Only a drawing's labels are positioned absolutely, and a thumbnail crops them by design.
  if (getComputedStyle(element).position === 'absolute') {
    return [];
  }
  const textNodes = [...element.childNodes].filter(node => node instanceof Text);
  return textNodes.flatMap(node =>
    [...node.data.matchAll(/[\p{L}\d]+/gu)].flatMap(({ 0: word, index }) => {
      const range = selectText(node, index, index + word.length);
      const box = range.getBoundingClientRect();
      const bounds = element.getBoundingClientRect();
      const isTruncated = getComputedStyle(element).overflowX !== 'visible';
      // `numberOfLines` ends the text with an ellipsis, by design.
      if (isTruncated && (box.top >= bounds.bottom - 4 || box.right > bounds.right)) {
        return [];
      }
      const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
      const isSplit = lineCount > 1 && !node.data.includes('@');
      return [isSplit && `wraps inside "${word}"`, ...findOverflowDefects(element, box)];
    }),
  );
}

function findInputDefects(input) {
  const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(input);
  if (input instanceof HTMLTextAreaElement) {
    return [input.scrollHeight > input.clientHeight + tolerance && 'hides part of its text'];
  }
  const context = new OffscreenCanvas(1, 1).getContext('2d');
  context.font = `${fontSize} ${fontFamily}`;
  const availableWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
  const { width } = context.measureText(input.value || input.placeholder);
  // An e-mail address cannot wrap, so its input scrolls.
  return [input.type !== 'email' && width > availableWidth + tolerance && 'hides part of its text'];
}

/** Returns one line for each unnamed or small control, and for each clipped control or text. */
export function findLayoutDefects() {
  const checks = [
    [controlSelector, findControlDefects],
    [controlSelector, control => findOverflowDefects(control, control.getBoundingClientRect())],
    ['[dir=auto]:not(input, textarea)', findTextDefects],
    ['input[dir=auto], textarea', findInputDefects],
  ];
  const defects = checks.flatMap(([selector, findDefects]) =>
    listVisibleElements(selector).flatMap(element =>
      findDefects(element)
        .filter(Boolean)
        .map(defect => `${describeElement(element)} ${defect}`),
    ),
  );
  return [...new Set(defects)];
}
