import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';

import { Button } from '@/components/ui';
import type { Seed } from '@/dev/scenarios/seed';
import { buildOffer } from '@/testing/builders';
import { seedRejectedEdit } from '@/testing/rejectedEdit';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createTestServices } from '@/testing/services';
import { buildPineGroup, buildPineRecords } from '@/testing/stands';

import { useDataExport } from './useDataExport';

function ExportButton() {
  const { exportAllData, isExporting } = useDataExport();
  return <Button label="Export" isLoading={isExporting} onPress={exportAllData} />;
}

/** Returns the rows of each file in the shared archive. */
async function exportTables(seed: Seed, services = createTestServices()) {
  await renderWithProviders(<ExportButton />, { seed, services });
  fireEvent.press(screen.getByText('Export'));
  await waitFor(() => expect(screen.getByLabelText('Export')).toBeEnabled());
  const files = Object.entries(unzipSync(services.documents.shareFile.mock.calls[0][2]));
  const options = { delimiter: ';', header: true, skipEmptyLines: true };
  return Object.fromEntries(
    files.map(([name, bytes]) => [name, Papa.parse(Buffer.from(bytes).toString(), options).data]),
  );
}

test('exports every record', async () => {
  const tables = await exportTables({ ...buildPineGroup(), offers: [buildOffer()] });
  expect(Object.entries(tables).map(([name, rows]) => [name, rows.length])).toEqual([
    ['points.csv', 3],
    ['measurements.csv', 3],
    ['trees.csv', 72],
    ['stands.csv', 1],
    ['offers.csv', 1],
  ]);
});

test('writes the figures under Finnish headings', async () => {
  const tables = await exportTables({
    ...buildPineGroup(),
    ...buildPineRecords([20]),
    settings: { locale: 'fi' },
  });
  expect(tables['mittaukset.csv']).toMatchObject([
    {
      'Tilavuus (m³/ha)': '200',
      'Hakkuuarvo (€/ha)': '9500',
      Leveysaste: '61,86412',
      'Vahvistetut puulajit': 'mänty',
      'Odottaa uudelleenlaskentaa': 'ei',
    },
  ]);
});

test('tells a rejected edit from one that waits', async () => {
  const tables = await exportTables({}, await seedRejectedEdit(buildPineRecords([20])));
  expect(tables['measurements.csv']).toMatchObject([
    { 'Waiting for recalculation': 'no', 'Edit needs correcting': 'yes' },
  ]);
});

test('keeps every name that the user typed as text', async () => {
  const name = '=1+1';
  const tables = await exportTables({
    ...buildPineGroup({ name }),
    ...buildPineRecords([1], { point: { name, markerNote: name } }),
    offers: [buildOffer({ buyerName: name })],
  });
  const cells = Object.values(tables).flat().flatMap(Object.values);
  expect(cells.filter((cell) => cell.includes(name))).toEqual(Array(7).fill("'=1+1"));
});

test('says when there is nothing to export', async () => {
  await renderWithProviders(<ExportButton />);
  fireEvent.press(screen.getByText('Export'));
  expect(screen.getByText('There is nothing to export yet.')).toBeOnTheScreen();
});
