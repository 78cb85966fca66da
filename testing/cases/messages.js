// Invented, model-labelled. The region is US unless given.

/**
 * `offers`: every one-tap choice, in order, as it would be stored. `name`: what
 * the first fills in, where only one answer would do.
 */
export const PASTED_MESSAGES = [
  {
    pasted: 'Dana Cole\n500 Pine St, San Francisco, CA 94107\n(415) 555-0143',
    offers: ['4155550143'],
  },
  {
    pasted: 'Springfield, IL 62704-1180 - 217-555-0177',
    offers: ['2175550177'],
  },
  {
    pasted: 'Hafenweg 3, Hamburg 20457\n040 66969123',
    region: 'DE',
    offers: ['04066969123'],
  },
  {
    pasted: "It's Sam, see you at 7. 415-555-0143",
    offers: ['4155550143'],
    name: '',
  },
  { pasted: 'Apt 7 415-555-0143', offers: ['4155550143'] },
  { pasted: 'Locksmith 212-555-0143 24 hours', offers: ['2125550143'] },
  {
    pasted: 'Cerrajero 612 34 56 78 24 horas',
    region: 'ES',
    offers: ['612345678'],
  },
  {
    pasted: 'Ménage 50€\n06 39 98 12 34',
    region: 'FR',
    offers: ['0639981234'],
  },
  { pasted: '079 123 45 67 am Abend', region: 'CH', offers: ['0791234567'] },
  {
    pasted: 'Rappelle au 06 39 98 12 34 vers 18h45-19h',
    region: 'FR',
    offers: ['0639981234'],
    name: '',
  },
  {
    pasted: 'IBAN DE02 1203 0000 0000 2020 51, Fragen: 0171 3920012',
    region: 'DE',
    offers: ['01713920012'],
  },
  {
    pasted: 'Booking 4471902238, door code 4821. Host: +351 912 345 678',
    offers: ['+351912345678'],
  },
  {
    pasted: 'Ring me on 912 345 678 when you land. Door code 4821.',
    offers: ['912345678'],
    name: '',
  },
  { pasted: 'Date: 12/25/2026', offers: [] },
  { pasted: 'Arriving 2027/01/12 around 15:30', offers: [] },
  {
    pasted: 'Wifi page 10.20.130.254, we are at 52.520008, 13.404954',
    offers: [],
  },
  { pasted: 'Open 0900-1700, total $1,250,000', offers: [] },
  { pasted: '41555501884155550188', offers: ['4155550188'], name: '' },
  {
    pasted: '415-555-0188415-555-0199',
    offers: ['4155550188', '4155550199'],
    name: '',
  },
  { pasted: 'my number is 415-555-0143', offers: ['4155550143'], name: '' },
  { pasted: 'Mike: 415-555-0155', offers: ['4155550155'], name: 'Mike' },
  {
    pasted: '[1/6/27, 8:02 AM] Dave: my number is 415-555-0143',
    offers: ['4155550143'],
    name: '',
  },
  {
    pasted:
      'Good morning! This is Dana from Bay Movers, reach me at 415-555-0143',
    offers: ['4155550143'],
    name: '',
  },
  {
    pasted:
      'Your driver waits at Gate 13, call him on 0533 604 00 77. Problems? Call us on +44 20 7946 0421',
    region: 'GB',
    name: '',
    offers: ['+442079460421', '05336040077'],
  },
  {
    pasted: 'Driver Suresh (9414050018) is on his way',
    region: 'GB',
    offers: ['9414050018'],
  },
  {
    pasted: 'DHL driver 07700900123',
    region: 'GB',
    offers: ['07700900123'],
    name: 'DHL driver',
  },
  { pasted: 'Tax guy 2025550143', offers: ['2025550143'], name: 'Tax guy' },
  {
    pasted: '202 555 0143,202 555 0199',
    offers: ['2025550143', '2025550199'],
    name: '',
  },
  { pasted: '1-800-555-PIPE', offers: [] },
  {
    pasted: "Hi it's Anna. The plumber's number is 415-555-0143",
    offers: ['4155550143'],
    name: '',
  },
  {
    pasted: 'Rosa Petals 312-555-0101',
    offers: ['3125550101'],
    name: 'Rosa Petals',
  },
  {
    pasted: 'Fax: 312-555-0147\nOffice: 312-555-0148\nCell: 312-555-0149',
    offers: ['3125550149', '3125550148', '3125550147'],
    name: '',
  },
];
