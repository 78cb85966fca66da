import { labelById } from '../../config/labels';
import { ALL_LABELS } from '../../rules/search/search';
import { counted } from '../../rules/wording';
import { TABS } from './tabs';

const placeOfChip = (chip) => {
  const label = labelById(chip);
  return label ? `in ${label.name}` : 'without a label';
};

/** Phrases that say where a filtered list's cards are from, the main one first. */
export const describeResults = (tab, search) => {
  const { chip, words, counts, otherTabCount, closeCount, awaitsClose } =
    search;
  const here = counts[chip];
  const otherLabels = words.length > 0 ? counts[ALL_LABELS] - here : 0;
  const elsewhere = [
    otherLabels > 0 && `${otherLabels} under other labels`,
    otherTabCount > 0 && `${otherTabCount} in ${TABS[tab].other}`,
  ].filter(Boolean);

  const place = otherLabels > 0 ? placeOfChip(chip) : `in ${tab}`;
  if (elsewhere.length > 0) return [`${here || 'None'} ${place}`, ...elsewhere];
  if (here > 0) return [counted(here, 'result')];
  if (closeCount > 0) return ['No exact match', `${closeCount} similar`];
  return awaitsClose ? [] : ['Nothing matches'];
};
