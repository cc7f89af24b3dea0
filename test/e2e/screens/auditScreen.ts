import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import AxeBuilder from '@axe-core/playwright';

const smallPhone = { width: 320, height: 568 };

/** Calls an export of a `.browser.ts` module in this directory, which Vite serves to the page. */
export function callInPage(page, moduleName, functionName, argument = undefined) {
  const { pathname } = pathToFileURL(join(__dirname, `${moduleName}.browser.ts`));
  return page.evaluate(
    `import('/@fs${pathname}').then(module => module.${functionName}(${JSON.stringify(argument)}))`,
  );
}

async function findAxeViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await callInPage(page, 'fontScale', 'waitForStableLayout');
  // Legacy mode skips the second page that axe opens for frames, of which the app has none.
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .exclude('#tools')
    // react-native-web removes the role of a modal while another one covers it.
    .exclude('[aria-modal]:not([role])');
  // The two schemes differ only in colour.
  const { violations } = await (
    colorScheme === 'dark' ? axe.withRules('color-contrast') : axe
  ).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme}: ${id}: ${html}`));
}

async function findLayoutDefects(page, fontScale) {
  await callInPage(page, 'fontScale', 'setFontScale', fontScale);
  const defects = await callInPage(page, 'layoutAudit', 'findLayoutDefects');
  return defects.map(defect => `text at ${fontScale * 100}%: ${defect}`);
}

/** Returns the defects of the current screen at 320 px, in both schemes and both text sizes. */
export async function auditScreen(page) {
  await page.setViewportSize(smallPhone);
  return [
    ...(await findLayoutDefects(page, 2)),
    ...(await findLayoutDefects(page, 1)),
    ...(await findAxeViolations(page, 'dark')),
    ...(await findAxeViolations(page, 'light')),
  ];
}
