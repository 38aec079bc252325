import { expect, test } from './support/fixtures';
import { LARGE_PROPERTY_ID, searchProperty, SMALL_PROPERTY_ID } from './support/map';
import { getFigure, getScreenText } from './support/result';
import { createStandRecords, fetchCompartments, getRow, openReport } from './support/stands';

test('an agent goes from a property ID to a report', async ({ app }) => {
  const compartments = await fetchCompartments(LARGE_PROPERTY_ID);
  const volumeM3 = compartments.reduce(
    (sum, { areaHa, volumeM3Ha = 0 }) => sum + areaHa * volumeM3Ha,
    0,
  );
  await app.open({ tab: 'Map' });

  await searchProperty(app, LARGE_PROPERTY_ID);
  await getRow(app, 'map:property.summary').click();
  const valueFigure = getFigure(app, 'Standing timber value');
  await expect(valueFigure).toContainText('Keski-Suomi');
  await expect(getScreenText(app, 'Timber value is not the property’s price')).toBeVisible();
  const [value] = (await valueFigure.textContent()).match(/\d[\d\s]+(?=\s€)/);
  const report = await openReport(app);

  await expect(report.getByRole('heading', { level: 1 })).toHaveText(LARGE_PROPERTY_ID);
  await expect(report.getByRole('row', { name: /Official data|No data/ })).toHaveCount(25);
  await expect(report.getByRole('row', { name: 'Total' }).getByRole('cell')).toContainText([
    Math.round(volumeM3).toLocaleString('fi-FI'),
    value,
  ]);
  await expect(report.getByRole('contentinfo')).toContainText('not an official appraisal');
});

test('a property report marks the measured compartment and its confirmed species', async ({
  app,
}) => {
  await app.open({
    seed: createStandRecords(3),
    screen: { name: 'PropertySummary', params: { propertyId: SMALL_PROPERTY_ID } },
  });

  const report = await openReport(app);

  await expect(report.getByRole('row', { name: /^21 / })).toContainText(
    'Measured · 3 points Species confirmed: pine',
  );
});
