import { expect, test } from '@playwright/test';
import { auditScreen } from '../audit/auditScreen';
import { defaultSettings } from '../host/DeviceSettings';
import {
  colors,
  createButton,
  createModal,
  createNode,
  createScrollView,
  createText,
  createView,
  mountViews,
} from './mountViews';

const sentence = 'Replace the filter rack on level three';
const auditViews = async (...nodes) => auditScreen(await mountViews(...nodes), defaultSettings);
const createIconRow = label =>
  createView({ flexDirection: 'row' }, createView({ width: 24, height: 24 }), label);
const createTallColumn = () => createView({}, createView({ height: 700 }), createButton('Save'));

const defectiveLayouts = {
  'a row of text with no shrink': [
    createIconRow(createText(sentence)),
    `text "${sentence}" overflows its parent's width by 24`,
  ],
  'a wrapping row whose only flexible child grows and shrinks': [
    createView(
      { flexDirection: 'row', flexWrap: 'wrap' },
      createText('Tax', { flexGrow: 1, flexShrink: 1 }),
      createButton('Edit'),
    ),
    'RCTView "Tax" cannot wrap: give its only flexible child "max-w-full" in place of "shrink"',
  ],
  'a tall column that does not scroll': [
    createTallColumn(),
    'button "Save" crosses the bottom edge of the safe area by 156',
  ],
  'a button under the status bar': [
    createButton('Back', { position: 'absolute', top: 0 }),
    'button "Back" crosses the top edge of the safe area by 24',
  ],
  'text in a fixed height': [createText('Total', { height: 24 }), 'text "Total" is clipped by 24'],
  'text that its parent crops': [
    createView({ overflow: 'hidden', width: 100 }, createText('Total', { width: 150 })),
    `text "Total" overflows its parent's width by 50`,
  ],
  'a word that is wider than its column': [
    createText('Transmittal', { width: 100 }),
    'text "Transmittal" wraps inside "Transmittal"',
  ],
  'text with no width': [createText('Tax', { width: 0 }), 'text "Tax" is collapsed to no width'],
  'a collapsed button': [
    createButton('Save', { height: 0 }),
    'button "Save" has a 48×0 touch target',
  ],
  'a collapsed scroll view': [
    createScrollView({ height: 10 }, createButton('Save')),
    'RCTScrollView "" scrolls in a height of 10',
  ],
  'an unnamed button': [createButton(undefined), 'button "" has no accessible name'],
  'black text on a dark card': [
    createView({ backgroundColor: colors.navy }, createText('Tax')),
    'text "Tax" has a contrast ratio of 1.2',
  ],
  'text with no colour': [createText('Tax', { color: undefined }), 'text "Tax" has no colour'],
  'a font that is not bundled': [
    createText('Tax', { fontFamily: 'Inter' }),
    'text "Tax" uses Inter, which is not bundled',
  ],
  'a caught ReferenceError': [
    createText('Buffer is not defined'),
    'text "Buffer is not defined" shows a programming error',
  ],
  'a string outside a text view': [
    createNode('RCTRawText', { text: '0' }),
    'RCTRawText "" has "0" outside a <Text>',
  ],
  'a path with a NaN coordinate': [
    createNode('RNSVGPath', { d: 'M0 0LNaN 4' }),
    'RNSVGPath "" has a non-finite d',
  ],
};

for (const [name, [node, expectedDefect]] of Object.entries(defectiveLayouts)) {
  test(`the audit reports ${name}`, async () => {
    expect(await auditViews(node)).toContain(expectedDefect);
  });
}

const validLayouts = {
  'a row of text that shrinks': [createIconRow(createText(sentence, { flexShrink: 1 }))],
  'a tall column that scrolls': [createScrollView({}, createTallColumn())],
  'text that ends in an ellipsis': [createText(sentence, { numberOfLines: 1, width: 100 })],
  'a negative margin': [
    createView({ padding: 16 }, createButton('Close', { marginLeft: -12, marginTop: -12 })),
  ],
  'a cropped picture': [
    createView({ overflow: 'hidden', width: 98 }, createView({ width: 130, height: 98 })),
  ],
  'a defect behind a modal': [createTallColumn(), createModal(createButton('Close'))],
};

for (const [name, nodes] of Object.entries(validLayouts)) {
  test(`the audit accepts ${name}`, async () => {
    expect(await auditViews(...nodes)).toEqual([]);
  });
}
