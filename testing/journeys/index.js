// Written once, and run through the screens under both Jest and Chromium.
import { acceptance } from './acceptance';
import { adding } from './adding';
import { failing } from './failing';
import { managing } from './managing';
import { mistakes } from './mistakes';
import { pasting } from './pasting';
import { reminders } from './reminders';
import { searching } from './searching';
import { waiting } from './waiting';

export const JOURNEYS = Object.entries({
  acceptance,
  adding,
  reminders,
  managing,
  mistakes,
  pasting,
  searching,
  failing,
  waiting,
}).flatMap(([group, journeys]) =>
  Object.entries(journeys).map(([name, run]) => [`${group}: ${name}`, run]),
);
