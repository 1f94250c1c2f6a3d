// Frames per drawing, as Choice options.
export default [
  {value: 1, label: 'Ones'},
  {value: 2, label: 'Twos'},
  {value: 3, label: 'Threes'},
];
