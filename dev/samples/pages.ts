// The web pages behind the sample library's links. Every host is under the reserved .example domain.

export interface SamplePage {
  url: string;
  title: string;
  text: string;
}

export const SAMPLE_PAGES = {
  lisbonGuide: {
    url: 'https://slowmiles.example/portugal/three-days-in-lisbon',
    title: 'Three days in Lisbon, on foot and by tram',
    text: 'Start in Alfama before the crowds, then take tram 28 to Estrela. Keep the second day for Belém and its custard tarts. For sunset, climb to the viewpoint at Graça. A day ticket covers the metro, the ferries and the funiculars.',
  },
  focaccia: {
    url: 'https://crumbandcrust.example/recipes/overnight-focaccia',
    title: 'Overnight focaccia with rosemary',
    text: 'Stir 500 g of bread flour with 400 ml of water, 10 g of salt and 4 g of yeast. Chill overnight. Stretch the dough into an oiled tin, dimple it, add rosemary and flaky salt, and bake for 22 minutes at 230 °C.',
  },
  brakePads: {
    url: 'https://spokenotes.example/workshop/replace-disc-brake-pads',
    title: 'How to replace disc brake pads in ten minutes',
    text: 'Remove the wheel and push the pistons back with a plastic tyre lever. Pull the retaining pin, swap the pads and the spring, and clean the rotor with alcohol. Bed the new pads in with twenty firm stops.',
  },
  monstera: {
    url: 'https://leafledger.example/care/monstera-yellow-leaves',
    title: 'Why monstera leaves turn yellow',
    text: 'Overwatering is the usual cause. Let the top five centimetres of soil dry out, and use a pot with drainage. Repot in spring with bark and perlite, and keep the plant in bright, indirect light.',
  },
  designReviews: {
    url: 'https://marginalia.example/essays/shorter-design-reviews',
    title: 'A checklist for shorter design reviews',
    text: 'Send the prototype a day ahead with the one question that you need answered. Spend the first five minutes reading in silence. End with a decision, an owner and a date.',
  },
  coastWalk: {
    url: 'https://waymarked.example/walks/seven-coves-circular',
    title: 'Seven Coves circular: a 14 km coastal walk',
    text: 'A moderate walk of about four hours with 420 m of ascent. Park at the lighthouse and check the tide table, because the beach section floods. There is a tea room at the halfway point.',
  },
  oakDesk: {
    url: 'https://oakandlarch.example/desks/rise-140',
    title: 'Rise 140 standing desk in solid oak',
    text: 'A 140 × 70 cm oak top on a quiet dual-motor frame with four memory heights. It lifts 100 kg and has a ten-year warranty. £489 with free delivery.',
  },
  compactDesk: {
    url: 'https://deskwright.example/shop/nook-120',
    title: 'Nook 120 compact standing desk',
    text: 'A 120 × 60 cm linoleum top for small rooms, with a cable tray and a single motor. It lifts 70 kg and has a five-year warranty. £329.',
  },
  ramen: {
    url: 'https://weeknightpot.example/recipes/miso-mushroom-ramen',
    title: 'Miso mushroom ramen in 25 minutes',
    text: 'Brown shiitake in sesame oil, add garlic, ginger and stock, then whisk in white miso off the heat. Serve over noodles with a soft egg, spring onion and chilli oil.',
  },
} satisfies Record<string, SamplePage>;
