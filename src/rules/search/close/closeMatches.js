import { memoize } from 'es-toolkit/function/memoize';
import { NAME_MAX_LENGTH, SHORTEST_FULL_NUMBER } from '../../../config/limits';
import { divisionsOf, longestFirst } from '../query';
import { COST, SHORTEST_TYPO } from './likeness';
import { createWays } from './ways';

const MOST_SHOWN = 20;
// More is a pasted sentence, and no half-remembered name.
const MOST_WORDS = 6;

const WHOLE_NUMBER = new RegExp(`\\+?\\d{${SHORTEST_FULL_NUMBER},}`, 'g');

/** The lines with a whole number that the words hold, whatever else they say. */
const withWholeNumber = (words, numbers) => {
  // Read from the joined words, since a bracket or emoji may cling to a number.
  const joined = words.map(({ text }) => text).join('');
  // As in "Flat 12 07700 900999". What is left out may also be an area code, so
  // there only the very same number counts.
  const divided = words
    .flatMap(({ groups }) => (groups ? divisionsOf(groups) : []))
    .filter(({ inName }) => inName[0] !== '+');
  return [
    ...(joined.match(WHOLE_NUMBER) ?? []).flatMap((typed) =>
      numbers().findProbablySame(typed),
    ),
    ...divided.flatMap(({ inNumber }) => numbers().findSame(inNumber)),
  ];
};

// Only the first word of an order is looked up in the whole list, and if short
// it can have no typo. So a query of short words gets a second order.
const ordersOf = (words) => {
  if (words.length > MOST_WORDS) return [];
  const order = longestFirst(words);
  const [first, second, ...rest] = order;
  if (first.typed.length > NAME_MAX_LENGTH) return [];
  return first.text.length < SHORTEST_TYPO && second?.text.length > 1
    ? [order, [second, first, ...rest]]
    : [order];
};

const lower = (costs, line, cost) => {
  if (cost < (costs.get(line) ?? Infinity)) costs.set(line, cost);
};

export const createCloseMatcher = (matcher) => {
  const ways = createWays(matcher);

  const costsOfWord = (word, within) => {
    const costs = new Map();
    ways.forEach((way) =>
      way(word, within, (line, cost) => lower(costs, line, cost)),
    );
    return costs;
  };

  // The first word mostly stays while the next ones are typed.
  const costsOfFirst = memoize(costsOfWord, {
    getCacheKey: ({ typed }) => typed,
  });

  /** The total cost of each line that is under `limit` for every word. */
  const costsOf = (order, limit) => {
    let totals;
    for (const word of order) {
      const before = totals;
      const costs = before
        ? costsOfWord(
            word,
            [...before.keys()].sort((a, b) => a - b),
          )
        : costsOfFirst(word);
      totals = new Map();
      costs.forEach((cost, line) => {
        if (cost < limit) totals.set(line, cost + (before?.get(line) ?? 0));
      });
      if (totals.size === 0) break;
    }
    return totals;
  };

  /** The contacts that are near `words`. `isPreferred` breaks ties. */
  return (words, { except, mayGuess, isPreferred }) => {
    const costs = new Map();
    for (const order of ordersOf(words)) {
      costsOf(order, mayGuess ? Infinity : COST.guess).forEach((cost, line) =>
        lower(costs, line, cost),
      );
    }
    for (const line of withWholeNumber(words, matcher.numbers)) {
      lower(costs, line, COST.same);
    }
    except.forEach((line) => costs.delete(line));

    return [...costs]
      .sort(
        ([a, costOfA], [b, costOfB]) =>
          costOfA - costOfB || isPreferred(b) - isPreferred(a) || a - b,
      )
      .slice(0, MOST_SHOWN)
      .map(([line]) => matcher.contacts[line]);
  };
};
