import {formatCount} from '../controls/typed-values';

const dates = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

export const formatDate = (iso) => dates.format(new Date(iso));

export const countOf = (count, noun) =>
  `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
