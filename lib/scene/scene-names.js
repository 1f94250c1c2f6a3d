import {NAME_LENGTH} from './limits';

const COPY_SUFFIX = / copy( \d+)?$/;

function firstFree(projects, nameFor) {
  const taken = new Set(projects.map(({name}) => name));
  let number = 1;
  while (taken.has(nameFor(number))) number++;
  return nameFor(number);
}

export const untitledName = (projects) =>
  firstFree(projects, (number) => `Untitled ${number}`);

// Returns the first unused name of "NAME copy", "NAME copy 2", …, with NAME truncated to fit NAME_LENGTH.
export function getCopyName(projects, name) {
  const codePoints = [...name.replace(COPY_SUFFIX, '')];
  return firstFree(projects, (number) => {
    const suffix = number === 1 ? ' copy' : ` copy ${number}`;
    const stem = codePoints.slice(0, NAME_LENGTH.max - suffix.length).join('');
    return stem.trimEnd() + suffix;
  });
}
