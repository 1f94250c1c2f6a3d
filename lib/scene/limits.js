export const NAME_LENGTH = {min: 1, max: 60};
export const PAPER_SIDE = {min: 64, max: 8192};
export const FRAME_COUNT = {min: 1, max: 10000};
export const FRAME_RATES = [12, 24, 25, 30];
export const PEG_SCALE = {min: 0.05, max: 20};
