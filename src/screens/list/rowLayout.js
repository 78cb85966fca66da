// Tells the list where every row is, drawn or not, so that it can jump to one
// far down. Rows grow with their text, so one that has not been drawn yet counts
// as the lowest of its kind.
const HEIGHT_BEFORE_ANY = { card: 94, heading: 32 };

const kindOf = ({ contact }) => (contact ? 'card' : 'heading');

export const createRowLayout = () => {
  const measured = new Map();
  const lowest = {};
  let headerHeight = 0;
  let known;

  const heightOf = (row) =>
    measured.get(row.id) ??
    lowest[kindOf(row)] ??
    HEIGHT_BEFORE_ANY[kindOf(row)];

  return {
    noteHeader(height) {
      headerHeight = height;
    },

    noteRow(row, height) {
      // A hidden tab measures as 0 in a browser.
      if (height === 0) return;
      if (height !== heightOf(row)) known = undefined;
      measured.set(row.id, height);
      lowest[kindOf(row)] = Math.min(height, lowest[kindOf(row)] ?? height);
    },

    /** As FlatList's `getItemLayout`. */
    of(rows, index) {
      if (known?.rows !== rows) known = { rows, offsets: [0] };
      const { offsets } = known;
      for (let at = offsets.length; at <= index; at += 1) {
        offsets.push(offsets[at - 1] + heightOf(rows[at - 1]));
      }
      const offset = headerHeight + offsets[index];
      return { index, offset, length: heightOf(rows[index]) };
    },
  };
};
