/**
 * The first `limit` matches, as positions by group. Each of the `places` keeps those
 * that pass `isBest`, led by what `leadersOf` picks from it, and the rest are `partial`.
 */
export const groupMatches = (places, { leadersOf, isBest }, limit) => {
  const groups = {};
  const partial = [];
  let room = limit;
  for (const name in places) {
    const place = places[name];
    const kept = new Set(room > 0 && place.length > 0 ? leadersOf(place) : []);
    for (let at = 0; at < place.length && kept.size < room; at += 1) {
      if (isBest(place[at])) kept.add(place[at]);
      else partial.push(place[at]);
    }
    groups[name] = [...kept].slice(0, room);
    room -= groups[name].length;
  }
  return { ...groups, partial: partial.slice(0, room) };
};
