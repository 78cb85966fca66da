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

const named = (groups) =>
  Object.entries(groups).flatMap(([group, journeys]) =>
    Object.entries(journeys).map(([name, run]) => [`${group}: ${name}`, run]),
  );

// Jest runs each set as a file of its own, side by side.
export const ACCEPTANCE = named({ acceptance });
export const EVERYDAY = named({ adding, reminders, managing, pasting });
export const SEARCH = named({ searching });
export const TROUBLE = named({ mistakes, failing, waiting });
