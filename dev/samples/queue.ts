// The samples that stay in the queue.
import { drawTicket } from './generators/passes';
import { createPdf } from './generators/pdf';
import { drawReceipt } from './generators/receipt';
import { drawDetailScreen } from './generators/screenshots';
import { SAMPLE_PAGES } from './pages';
import type { Sample } from './sample';

const RAIL_TICKET = {
  business: 'Westmoor Rail',
  caption: 'Train ticket',
  color: '#14665a',
  detail: 'Off-peak, standard class',
};

export const QUEUED_SAMPLES: Sample[] = [
  {
    ageDays: 0.01,
    sourceApp: 'Camera',
    files: {
      'Cafe receipt.jpg': (date) =>
        drawReceipt(
          {
            business: 'Little Heron Coffee',
            address: '12 Quay Street',
            background: '#c9a27e',
            purchases: [
              ['Flat white x2', 7.2],
              ['Cardamom bun', 3.8],
              ['House beans 250 g', 9.5],
            ],
            footer: 'See you tomorrow',
          },
          date,
        ),
    },
  },
  { ageDays: 0.05, sourceApp: 'Browser', text: SAMPLE_PAGES.ramen.url },
  {
    ageDays: 0.13,
    sourceApp: 'Photos',
    files: {
      'Parcel pickup code.png': (date) =>
        drawDetailScreen({
          appName: 'Pigeonpost Lockers',
          headline: 'Ready to collect',
          detail: 'Scan this code at the parcel locker',
          color: '#c62f4b',
          fields: [
            ['Locker', 'Station Road, 24'],
            ['Pickup code', '608 114'],
            ['Collect by', date.add(3, 'day').format('dddd D MMM')],
          ],
          barcode: { format: 'qrcode', payload: 'PPL-608114' },
        }),
    },
  },
  {
    ageDays: 0.3,
    sourceApp: 'Mail',
    tags: ['tickets'],
    files: {
      'Train to York.png': (date) =>
        drawTicket({
          ...RAIL_TICKET,
          headline: 'Bristol to York',
          fields: [
            ['Date', date.add(16, 'day').format('D MMM')],
            ['Departs', '09:34'],
            ['Arrives', '13:28'],
            ['Coach', 'D'],
            ['Seat', '42'],
          ],
          barcode: { format: 'azteccode', payload: 'WMR-OUT-5T8C41-D42' },
        }),
      'Train home.png': (date) =>
        drawTicket({
          ...RAIL_TICKET,
          headline: 'York to Bristol',
          fields: [
            ['Date', date.add(18, 'day').format('D MMM')],
            ['Departs', '16:45'],
            ['Arrives', '20:41'],
            ['Coach', 'B'],
            ['Seat', '17'],
          ],
          barcode: { format: 'azteccode', payload: 'WMR-RTN-5T8C41-B17' },
        }),
    },
  },
  {
    ageDays: 0.9,
    sourceApp: 'Mail',
    files: {
      'Energy statement.pdf': (date) =>
        createPdf({
          business: 'Kitewind Energy',
          heading: `Statement for ${date.subtract(1, 'month').format('MMMM')}`,
          color: '#4b45b8',
          fields: [
            ['Account', '8841 2207'],
            ['Electricity, 212 kWh', '£54.06'],
            ['Gas, 640 kWh', '£40.32'],
            ['Standing charges', '£26.10'],
            ['Total', '£120.48'],
          ],
          body: 'We will collect this bill by Direct Debit. Send a meter reading before the end of the month to keep your next statement accurate.',
        }),
    },
  },
  {
    ageDays: 1.2,
    sourceApp: 'Notes',
    text: 'Packing list for Lisbon\nPassport, plug adapter, walking shoes, rain jacket, sunglasses and the small camera.',
  },
  // A duplicate of a library link.
  { ageDays: 1.6, sourceApp: 'Messages', text: `${SAMPLE_PAGES.focaccia.url}?utm_source=newsletter` },
  {
    ageDays: 2.1,
    sourceApp: 'Photos',
    files: {
      'Return flight.png': (date) =>
        drawTicket({
          business: 'Solvento',
          caption: 'Boarding pass',
          color: '#b8560a',
          headline: 'LIS to BRS',
          detail: 'Lisbon to Bristol, Terminal 2',
          fields: [
            ['Flight', 'SV 917'],
            ['Date', date.add(8, 'day').format('D MMM')],
            ['Boarding', '18:05'],
            ['Gate', '204'],
            ['Seat', '22F'],
            ['Booking', 'P3XD8A'],
          ],
          barcode: { format: 'pdf417', payload: 'P3XD8A LISBRS SV0917 022F 0112' },
        }),
    },
  },
  { ageDays: 3.4, sourceApp: 'Browser', text: SAMPLE_PAGES.monstera.url },
  {
    ageDays: 4.5,
    sourceApp: 'Photos',
    files: {
      'Dentist appointment.png': (date) =>
        drawDetailScreen({
          appName: 'Millbrook Row Dental',
          headline: 'Appointment booked',
          detail: 'Please arrive ten minutes early',
          color: '#1d74b8',
          fields: [
            ['Visit', 'Check-up and hygienist'],
            ['Date', date.add(26, 'day').format('D MMMM')],
            ['Time', '08:50'],
            ['Reference', 'MD-2291'],
          ],
        }),
    },
  },
];
