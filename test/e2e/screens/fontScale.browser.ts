// Runs in the page. Emulates the system font scale, which a browser does not have.
import { Dimensions } from 'react-native';

let fontScale = 1;
let overrides = [];

// react-native-web reports a `fontScale` of 1 after each resize.
Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

/** react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier`, so read React's props. */
function getMaximumScale(element) {
  const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
  let fiber = element[fiberKey]?.return;
  while (fiber && typeof fiber.type !== 'string') {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return Infinity;
}

const removeOverrides = () => overrides.forEach(override => override.cancel());

/** Scales font sizes and line heights only, as a phone does. */
function scaleMountedText() {
  removeOverrides();
  const scaledStyles = [...document.querySelectorAll('[dir=auto], input, textarea')].map(
    element => {
      const scale = Math.min(fontScale, getMaximumScale(element));
      const scaleLength = length =>
        length === 'normal' ? length : `${parseFloat(length) * scale}px`;
      const { fontSize, lineHeight } = getComputedStyle(element);
      return [element, { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) }];
    },
  );
  // An animation overrides the styles without changing the attributes that React manages.
  overrides = scaledStyles.map(([element, style]) => element.animate(style, { fill: 'forwards' }));
}

/** Resolves once three frames in a row have passed without a DOM mutation. */
export async function waitForStableLayout() {
  let quietFrameCount = 0;
  const observer = new MutationObserver(() => (quietFrameCount = 0));
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });
  while (quietFrameCount++ < 3) {
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
}

const mountObserver = new MutationObserver(scaleMountedText);

export async function setFontScale(scale) {
  fontScale = scale;
  if (scale === 1) {
    mountObserver.disconnect();
    removeOverrides();
  } else {
    mountObserver.observe(document.body, { childList: true, subtree: true });
    scaleMountedText();
  }
  visualViewport.dispatchEvent(new Event('resize'));
  await waitForStableLayout();
}
