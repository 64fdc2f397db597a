// Library samples: home, cooking and work.
import { createPdf } from './generators/pdf';
import { drawStickyNotes, drawSwatches } from './generators/pictures';
import { drawDetailScreen } from './generators/screenshots';
import { SAMPLE_PAGES } from './pages';
import type { Sample } from './sample';

export const HOUSEHOLD_SAMPLES: Sample[] = [
  { ageDays: 2, sourceApp: 'Browser', text: SAMPLE_PAGES.focaccia.url, tags: ['recipes', 'baking'] },
  {
    ageDays: 5,
    sourceApp: 'Mail',
    title: 'Boiler service invoice',
    tags: ['home', 'bills'],
    files: {
      'invoice-4471.pdf': (date) =>
        createPdf({
          business: 'Copperbeck Heating',
          heading: 'Invoice 4471',
          color: '#b4532a',
          fields: [
            ['Date', date.format('D MMMM YYYY')],
            ['Annual boiler service', '£85.00'],
            ['Pressure valve', '£32.50'],
            ['VAT at 20%', '£23.50'],
            ['Total due', '£141.00'],
          ],
          body: 'Please pay within 14 days and quote the invoice number. Replacement parts have a warranty of twelve months. Keep the pressure between 1 and 1.5 bar when the system is cold.',
        }),
    },
  },
  {
    ageDays: 8,
    sourceApp: 'Photos',
    title: 'Paint colours for the hallway',
    tags: ['home', 'ideas'],
    note: 'Sage for the walls, clay for the door.',
    files: {
      'IMG_3012.jpg': () =>
        drawSwatches([
          ['Garden Sage', '#9caf88'],
          ['Baked Clay', '#c8745a'],
          ['Harbour Blue', '#4f7391'],
          ['Soft Ochre', '#e3b75e'],
        ]),
    },
  },
  {
    ageDays: 10,
    sourceApp: 'Notes',
    tags: ['home'],
    text: 'Window measurements\nKitchen: 118 × 96 cm\nBedroom: 142 × 120 cm\nStudy: 88 × 120 cm\nAdd 10 cm on each side for the blinds.',
  },
  {
    ageDays: 15,
    sourceApp: 'Photos',
    title: 'Guest Wi-Fi',
    tags: ['home'],
    files: {
      'wifi.png': () =>
        drawDetailScreen({
          appName: 'Brightloop Broadband',
          headline: 'Guest network',
          detail: 'Scan the code to join',
          color: '#0f766e',
          fields: [
            ['Network', 'Attic Guest'],
            ['Password', 'maple-otter-42'],
          ],
          barcode: { format: 'qrcode', payload: 'WIFI:T:WPA;S:Attic Guest;P:maple-otter-42;;' },
        }),
    },
  },
  { ageDays: 29, sourceApp: 'Browser', text: SAMPLE_PAGES.brakePads.url, tags: ['bike', 'how-to'] },
  {
    ageDays: 38,
    sourceApp: 'Camera',
    title: 'Workshop whiteboard',
    tags: ['work', 'ideas'],
    files: {
      'IMG_2851.jpg': () =>
        drawStickyNotes('Spring priorities', [
          ['Shorter', 'onboarding'],
          ['Fix the', 'checkout errors'],
          ['Pricing page', 'experiment'],
          ['Offline mode', 'prototype'],
        ]),
    },
  },
  { ageDays: 47, sourceApp: 'Browser', text: SAMPLE_PAGES.designReviews.url, tags: ['work', 'to read'] },
  {
    ageDays: 84,
    sourceApp: 'Notes',
    tags: ['recipes'],
    text: 'Lemon and tahini dressing\n3 tbsp tahini, the juice of one lemon, a grated garlic clove and a pinch of cumin. Thin with cold water. It keeps for five days.',
  },
  {
    ageDays: 142,
    sourceApp: 'Files',
    title: 'Washing machine warranty',
    tags: ['home', 'warranty'],
    files: {
      'warranty.pdf': (date) =>
        createPdf({
          business: 'Norvale Appliances',
          heading: 'Five-year warranty',
          color: '#3f6f5a',
          fields: [
            ['Model', 'QuietWash 8'],
            ['Serial number', 'NV8-2209-5541'],
            ['Covered until', date.add(5, 'year').format('D MMMM YYYY')],
          ],
          body: 'The warranty covers parts and labour. Error E21 means that the drain filter is blocked: open the flap at the bottom right and rinse the filter before you book a repair.',
        }),
    },
  },
];
