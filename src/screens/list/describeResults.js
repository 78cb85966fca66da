import { labelById } from '../../config/labels';
import { ALL_LABELS } from '../../rules/search/search';
import { counted } from '../../rules/wording';
import { TABS } from './tabs';

const noneUnder = (chip) => {
  const label = labelById(chip);
  return label ? `None in ${label.name}` : 'None without a label';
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

  if (here > 0) return [counted(here, 'result'), ...elsewhere];
  if (otherLabels > 0) return [noneUnder(chip), ...elsewhere];
  if (otherTabCount > 0) return [`None in ${tab}`, ...elsewhere];
  if (closeCount > 0) return ['No exact match', `${closeCount} similar`];
  return awaitsClose ? [] : ['Nothing matches'];
};
