import { createDocument } from '../../test/helpers/mediaFixtures.js';
import { ORGANISATION } from './directory.js';
import { uploadSamplePdf } from './pdfFiles.js';
import { getDaysAgo, runBackdated } from './timestamps.js';

const DOCUMENTS = [
  {
    time: getDaysAgo(90, '10:00'),
    scope: 'org',
    title: 'Hausordnung',
    lines: [
      '1. Ruhezeit ist von 22 bis 6 Uhr sowie an Sonn- und Feiertagen.',
      '2. Treppenhäuser und Fluchtwege sind freizuhalten.',
      '3. Fahrräder gehören in den Hof oder in den Fahrradkeller.',
      '4. Bitte melden Sie Schäden sofort über die App.',
    ],
  },
  {
    time: getDaysAgo(41, '14:20'),
    scope: 'property',
    location: ['Lindenweg 4'],
    ownersOnly: true,
    title: 'Protokoll der Eigentümerversammlung',
    lines: [
      'TOP 1: Die Jahresabrechnung wird einstimmig genehmigt.',
      'TOP 2: Das Treppenhaus wird neu gestrichen.',
      'TOP 3: Die Erhaltungsrücklage steigt um 2.400 Euro im Jahr.',
    ],
  },
  {
    time: getDaysAgo(19, '11:05'),
    scope: 'unit',
    location: ['Lindenweg 4', '3.1'],
    title: 'Heizkostenabrechnung',
    lines: [
      'Lindenweg 4, Wohnung 3.1',
      'Heizung und Warmwasser: 1.014,60 Euro',
      'Vorauszahlungen: 1.080,00 Euro',
      'Guthaben: 65,40 Euro',
    ],
  },
  {
    time: getDaysAgo(4, '09:40'),
    scope: 'property',
    location: ['Parkstraße 12'],
    title: 'Abfuhrtermine',
    lines: [
      'Restmüll: montags und donnerstags',
      'Papier: dienstags',
      'Biogut und Wertstoffe: freitags',
    ],
  },
];

export async function seedDocuments(database, { users, getLocationIds }) {
  for (const { time, location, lines, ...fields } of DOCUMENTS) {
    const { propertyId, unitId } = location ? getLocationIds(location) : {};
    const fileKey = await uploadSamplePdf(users.anna, {
      sender: ORGANISATION.name,
      title: fields.title,
      lines,
    });
    await runBackdated(database, time, () =>
      createDocument(users.anna, {
        ownersOnly: false,
        ...fields,
        fileKey,
        scopeId: unitId ?? propertyId,
      }),
    );
  }
}
