/** The precision of each stand figure, on every screen and in every report. */
export const FIGURE_DECIMALS = {
  volume: 0,
  basalArea: 1,
  meanDiameter: 1,
  meanHeight: 1,
  trunks: 0,
  age: 0,
};

export const AREA_DECIMALS = 2;
