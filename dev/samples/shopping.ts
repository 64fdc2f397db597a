// Library samples: receipts and loyalty cards.
import { drawLoyaltyCard } from './generators/passes';
import { drawReceipt } from './generators/receipt';
import { SAMPLE_PAGES } from './pages';
import type { Sample } from './sample';

export const SHOPPING_SAMPLES: Sample[] = [
  {
    ageDays: 1,
    sourceApp: 'Camera',
    title: 'Headphones receipt',
    tags: ['receipts', 'warranty'],
    note: 'Two-year warranty. The box is in the hall cupboard.',
    files: {
      'IMG_3051.jpg': (date) =>
        drawReceipt(
          {
            business: 'Ohm & Anvil Audio',
            address: '41 Foundry Street',
            background: '#d9b38c',
            purchases: [
              ['Wireless headphones', 149],
              ['Travel case', 19.5],
              ['USB-C cable 2 m', 8.99],
            ],
            footer: 'Keep this receipt for your warranty',
            returnCode: '7730418826',
          },
          date,
        ),
    },
  },
  {
    ageDays: 4,
    sourceApp: 'Photos',
    title: 'Fernhill Grocer card',
    tags: ['cards', 'groceries'],
    files: {
      'fernhill.png': () =>
        drawLoyaltyCard({
          business: 'Fernhill Grocer',
          caption: 'Loyalty card',
          color: '#1f7a4d',
          barcode: { format: 'ean13', payload: '2041870335128' },
        }),
    },
  },
  {
    ageDays: 19,
    sourceApp: 'Camera',
    title: 'Bike service',
    tags: ['receipts', 'bike'],
    files: {
      'IMG_2968.jpg': (date) =>
        drawReceipt(
          {
            business: 'Crank & Kettle',
            address: '3 Towpath Yard',
            background: '#9cc5c9',
            purchases: [
              ['Full service', 65],
              ['Chain, 11 speed', 24],
              ['Brake pads x2', 22],
              ['Inner tube', 6.5],
            ],
            footer: 'Next service due in 12 months',
          },
          date,
        ),
    },
  },
  {
    ageDays: 24,
    sourceApp: 'Browser',
    title: 'Standing desks to compare',
    text: `${SAMPLE_PAGES.oakDesk.url}\n${SAMPLE_PAGES.compactDesk.url}`,
    tags: ['home', 'wishlist'],
  },
  {
    ageDays: 37,
    sourceApp: 'Photos',
    title: 'Leeds workshop expenses',
    tags: ['receipts', 'work', 'expenses'],
    files: {
      'Team lunch.jpg': (date) =>
        drawReceipt(
          {
            business: 'Saffron Yard',
            address: '17 Corn Row, Leeds',
            background: '#e8b4a0',
            purchases: [
              ['Lunch thali x3', 37.5],
              ['Garlic naan x2', 7],
              ['Mango lassi x3', 11.85],
            ],
            footer: 'Service is not included',
          },
          date,
        ),
      'Taxi to the station.jpg': (date) =>
        drawReceipt(
          {
            business: 'Amberline Cabs',
            address: 'Licence 20581, Leeds',
            background: '#f0d078',
            purchases: [
              ['Fare, 4.2 miles', 13.4],
              ['Waiting time', 1.8],
            ],
            footer: 'Thank you for riding with us',
          },
          date,
        ),
    },
  },
  {
    ageDays: 73,
    sourceApp: 'Photos',
    title: 'Climbing gym pass',
    tags: ['cards', 'weekend'],
    files: {
      'membership.png': () =>
        drawLoyaltyCard({
          business: 'Chalkworks',
          caption: 'Off-peak climbing membership',
          color: '#9a3412',
          barcode: { format: 'code128', payload: 'CW-0048213' },
        }),
    },
  },
  {
    ageDays: 96,
    sourceApp: 'Camera',
    title: 'Walking boots receipt',
    tags: ['receipts', 'warranty'],
    files: {
      'IMG_2540.jpg': (date) =>
        drawReceipt(
          {
            business: 'Cairn & Compass',
            address: '92 Market Parade',
            background: '#b5c99a',
            purchases: [
              ['Walking boots, 42', 128],
              ['Merino socks x2', 27],
              ['Waterproofing wax', 7.25],
            ],
            footer: 'Unworn returns within 60 days',
            returnCode: '5519020473',
          },
          date,
        ),
    },
  },
  {
    ageDays: 203,
    sourceApp: 'Photos',
    title: 'Library card',
    tags: ['cards', 'books'],
    files: {
      'library.png': () =>
        drawLoyaltyCard({
          business: 'Wrenfield Library',
          caption: 'Borrower card',
          color: '#8c2448',
          barcode: { format: 'code128', payload: '21170098341' },
        }),
    },
  },
];
