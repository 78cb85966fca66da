// A search result is an ascending array of positions in the list searched.

const merge = (a, b) => {
  if (a.length === 0 || b.length === 0) return a.length > 0 ? a : b;
  const merged = [];
  let next = 0;
  for (let at = 0, count = a.length; at < count; at += 1) {
    const position = a[at];
    while (b[next] < position) merged.push(b[next++]);
    if (b[next] === position) next += 1;
    merged.push(position);
  }
  return merged.concat(b.slice(next));
};

export const unite = (results) => results.reduce(merge, []);

export const intersect = (a, b) => {
  let next = 0;
  return a.filter((position) => {
    while (b[next] < position) next += 1;
    return b[next] === position;
  });
};
