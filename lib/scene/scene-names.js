import {NAME_LENGTH} from './limits';

function firstFree(projects, nameFor) {
  const taken = new Set(projects.map(({name}) => name));
  let number = 1;
  while (taken.has(nameFor(number))) number++;
  return nameFor(number);
}

export const untitledName = (projects) =>
  firstFree(projects, (number) => `Untitled ${number}`);

export const nameOfCopy = (projects, name) =>
  firstFree(projects, (number) => {
    const suffix = number === 1 ? ' copy' : ` copy ${number}`;
    return (
      [...name].slice(0, NAME_LENGTH.max - suffix.length).join('') + suffix
    );
  });
