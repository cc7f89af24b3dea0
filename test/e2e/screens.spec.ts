import { tourErrorStates, tourFreshInstall, tourLists, tourSettings } from './screens/appTours';
import { auditScreen } from './screens/auditScreen';
import { tourDuctRun, tourRooftopStartup } from './screens/ductTours';
import { tourBilling } from './screens/billingTour';
import { tourPriceList } from './screens/priceListTour';
import {
  tourEveryEditor,
  tourOrderForm,
  tourOtherEditors,
  tourWorkOrder,
} from './screens/editorTours';
import { tourMorning } from './screens/morningTours';
import { tourSeveralPhones } from './screens/phoneTours';
import {
  tourChangedSettings,
  tourReadViews,
  tourRecord,
  tourRecipients,
} from './screens/recordTours';
import { tourSiteReports } from './screens/siteReportTours';
import { expect, test } from './support/app';

/** Each tour navigates through the app, and calls `inspect(screenName)` on every screen. */
const tours = {
  'a fresh install': tourFreshInstall,
  'the form and project lists': tourLists,
  Settings: tourSettings,
  'the price list': tourPriceList,
  'several phones': tourSeveralPhones,
  'damaged storage': tourErrorStates,
  'a Work Order': tourWorkOrder,
  billing: tourBilling,
  'an Order Form': tourOrderForm,
  'a duct run': tourDuctRun,
  'a rooftop start-up': tourRooftopStartup,
  'every form type': tourEveryEditor,
  'the crew pad and photos': tourOtherEditors,
  'checklists, hours and attached files': tourSiteReports,
  'an addendum and Start the day': tourMorning,
  'a form’s record': tourRecord,
  'a choice of recipients': tourRecipients,
  'forms made before a change of Settings': tourChangedSettings,
  'the pad’s Read view': tourReadViews,
};

for (const [subject, runTour] of Object.entries(tours)) {
  test(`the screens of ${subject} are accessible and fit 320 px`, async ({ app }) => {
    test.slow();
    const defects = [];

    await runTour(app, async screenName => {
      const screenDefects = await auditScreen(app.page);
      defects.push(...screenDefects.map(defect => `${screenName}: ${defect}`));
    });

    expect(defects).toEqual([]);
  });
}

test('the audit reports each kind of injected defect', async ({ app }) => {
  const setStyle = (locator, style) =>
    locator.evaluate((element, values) => {
      Object.assign(element.style, values);
    }, style);
  await setStyle(app.control('New form'), { width: '40px' });
  await setStyle(app.control('Forms', 'heading'), { width: '20px' });
  await setStyle(app.text('Fill in, sign and send'), { color: '#334155' });
  await setStyle(app.text(/No forms yet/), { whiteSpace: 'nowrap', fontSize: '12px' });

  const defects = await auditScreen(app.page);

  expect(defects).toEqual(
    expect.arrayContaining([
      'text at 100%: "New form" has a 40×48 target',
      'text at 100%: "Forms" wraps inside "Forms"',
      expect.stringMatching(/^text at 200%: "No forms yet.* is clipped horizontally$/),
      expect.stringMatching(/^dark: color-contrast/),
    ]),
  );
});
