// Library samples: trips and tickets.
import { drawTicket } from './generators/passes';
import { createPdf } from './generators/pdf';
import { drawPoster } from './generators/pictures';
import { drawMapScreen } from './generators/screenshots';
import { SAMPLE_PAGES } from './pages';
import type { Sample } from './sample';

export const TRAVEL_SAMPLES: Sample[] = [
  {
    ageDays: 0.2,
    sourceApp: 'Photos',
    title: 'Boarding pass to Lisbon',
    tags: ['travel', 'lisbon', 'tickets'],
    note: 'Bag drop closes at 06:45.',
    files: {
      'boarding-pass.png': (date) =>
        drawTicket({
          business: 'Larkwing Air',
          caption: 'Boarding pass',
          color: '#1646a8',
          headline: 'BRS to LIS',
          detail: 'Bristol to Lisbon, Terminal 1',
          fields: [
            ['Flight', 'LW 482'],
            ['Date', date.add(2, 'day').format('D MMM')],
            ['Boarding', '07:15'],
            ['Gate', 'B12'],
            ['Seat', '14A'],
            ['Booking', 'K7RQ2M'],
          ],
          barcode: { format: 'azteccode', payload: 'K7RQ2M BRSLIS LW0482 014A 0037' },
        }),
    },
  },
  {
    ageDays: 3,
    sourceApp: 'Files',
    title: 'Lisbon trip',
    tags: ['travel', 'lisbon'],
    files: {
      'Walk to the guesthouse.png': () =>
        drawMapScreen('Casa Andorinha Azul', '9 min walk from Santa Apolonia station'),
      'Guesthouse booking.pdf': (date) =>
        createPdf({
          business: 'Casa Andorinha Azul',
          heading: 'Booking confirmation 58213',
          color: '#1c7c8c',
          fields: [
            ['Check-in', date.add(5, 'day').format('D MMMM YYYY')],
            ['Check-out', date.add(9, 'day').format('D MMMM YYYY')],
            ['Room', 'Double with river view'],
            ['Breakfast', 'Included'],
            ['Total paid', '€412.00'],
          ],
          body: 'Reception in Alfama, Lisbon, is open from 14:00 to 22:00. For a later arrival, the key safe is left of the blue door and its code is 7305. City tax is paid at check-out.',
        }),
      'Tile museum ticket.png': (date) =>
        drawTicket({
          business: 'Casa do Ladrilho',
          caption: 'Admission',
          color: '#b4481f',
          headline: 'Five centuries of tile',
          detail: 'Permanent collection, Lisbon',
          fields: [
            ['Date', date.add(6, 'day').format('D MMM')],
            ['Entry', '10:30'],
            ['Visitors', '2 adults'],
            ['Audio guide', 'English'],
            ['Order', '90417'],
          ],
          barcode: { format: 'qrcode', payload: 'CDL-90417-2A' },
        }),
    },
  },
  {
    ageDays: 6,
    sourceApp: 'Browser',
    text: SAMPLE_PAGES.lisbonGuide.url,
    tags: ['travel', 'lisbon', 'to read'],
  },
  {
    ageDays: 12,
    sourceApp: 'Mail',
    title: 'Winter jazz night tickets',
    tags: ['tickets', 'music'],
    files: {
      'e-ticket.png': (date) =>
        drawTicket({
          business: 'The Tin Lantern',
          caption: 'E-ticket',
          color: '#6b2fa0',
          headline: 'Winter Jazz Night',
          detail: 'Main hall, 8 Ropewalk Lane',
          fields: [
            ['Date', date.add(30, 'day').format('D MMM')],
            ['Doors', '19:30'],
            ['Section', 'Balcony'],
            ['Row', 'C'],
            ['Seats', '11, 12'],
            ['Order', '30962'],
          ],
          barcode: { format: 'qrcode', payload: 'https://tinlantern.example/t/30962' },
        }),
    },
  },
  {
    ageDays: 58,
    sourceApp: 'Mail',
    title: 'Travel insurance certificate',
    tags: ['travel', 'insurance'],
    files: {
      'certificate.pdf': (date) =>
        createPdf({
          business: 'Harbourlight Cover',
          heading: 'Annual travel insurance',
          color: '#27496d',
          fields: [
            ['Region', 'Europe'],
            ['Valid until', date.add(1, 'year').format('D MMMM YYYY')],
            ['Baggage', '£2,000'],
            ['Excess', '£75'],
            ['Policy number', 'HT-660184'],
          ],
          body: 'To claim for a delay of more than six hours, keep your boarding pass and every receipt. Report lost baggage to the airline before you leave the airport.',
        }),
    },
  },
  { ageDays: 121, sourceApp: 'Browser', text: SAMPLE_PAGES.coastWalk.url, tags: ['weekend', 'travel'] },
  {
    ageDays: 164,
    sourceApp: 'Photos',
    title: 'Low Tide festival poster',
    tags: ['music', 'weekend'],
    files: { 'IMG_2207.jpg': () => drawPoster('Low Tide', 'Three days of music by the harbour') },
  },
];
