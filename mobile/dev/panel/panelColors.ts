/** Unlike the app's colours, so that nobody takes the panel for one of its screens. */
export const PANEL_COLORS = {
  background: '#22262E',
  option: '#394050',
  selectedOption: '#3B63C9',
  text: '#FFFFFF',
  label: '#B6BECF',
};
