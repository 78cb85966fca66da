// Each colour carries white text at 4.5:1 or better.
export const LABELS = [
  { id: 'dating', name: 'Dating', color: '#C2185B', sortOrder: 0 },
  { id: 'services', name: 'Services', color: '#1A6BC7', sortOrder: 1 },
  { id: 'travel', name: 'Travel', color: '#007D6E', sortOrder: 2 },
  { id: 'events', name: 'Events', color: '#8E44AD', sortOrder: 3 },
  { id: 'gig', name: 'Gig Work', color: '#667700', sortOrder: 4 },
];

export const labelById = (id) => LABELS.find((label) => label.id === id);
