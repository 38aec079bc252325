import { lightColors as colors, onDarkColors } from '@/constants/theme/colors';

const { success, warning } = colors.tones;

const SPECIES_RULES = Object.entries(colors.species)
  .map(([species, color]) => `.${species} { background: ${color}; fill: ${color}; }`)
  .join('\n');

/** iOS and Android lay the page out at different widths, so every width is relative. */
export const REPORT_STYLES = `
@page {
  size: A4;
  margin: 14mm 15mm 16mm;
  @bottom-left { content: "Hahlo"; font: 10px sans-serif; color: ${colors.textSecondary}; }
  @bottom-right { content: counter(page) " / " counter(pages); font: 10px sans-serif; color: ${colors.textSecondary}; }
}
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  font: 12px/1.4 -apple-system, Roboto, Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  color: ${colors.text};
  -webkit-text-size-adjust: none;
}
h1 { font-size: 28px; font-weight: 800; line-height: 1.15; overflow-wrap: anywhere; }
h2 { margin-bottom: 6px; font-size: 15px; font-weight: 800; break-after: avoid; }
small, .note, figcaption { display: block; font-size: 10px; font-weight: 400; color: ${colors.textSecondary}; }
svg { display: block; }
section { margin-top: 16px; }
figure, tr, .notice, .unbroken, footer { break-inside: avoid; }

header { display: flex; align-items: center; gap: 8px; margin-bottom: 16px; padding-bottom: 10px; border-bottom: 2px solid ${colors.brand}; }
header svg { width: 30px; height: 30px; padding: 4px; border-radius: 8px; background: ${colors.brand}; }
header b { flex: 1; font-size: 18px; font-weight: 800; color: ${colors.brand}; }
.subtitle { margin-top: 2px; font-size: 13px; color: ${colors.textSecondary}; }

.row { display: flex; gap: 12px; margin-top: 12px; }
.summary { flex: 3; display: flex; flex-direction: column; padding: 18px 20px; border-radius: 14px; background: ${colors.brand}; color: ${onDarkColors.textSecondary}; }
.summary .name { font-size: 11px; letter-spacing: 0.06em; text-transform: uppercase; }
.summary .value { font-size: 38px; font-weight: 800; line-height: 1.2; color: ${onDarkColors.text}; }
.figures { display: flex; flex-wrap: wrap; row-gap: 8px; margin-top: auto; padding-top: 12px; font-size: 10px; }
.figures div { width: 33.3%; }
.figures b { display: block; font-size: 16px; color: ${onDarkColors.text}; white-space: nowrap; }
.notice { margin-top: 8px; padding: 8px 12px; border-radius: 10px; background: ${warning.fill}; color: ${warning.text}; }

.maps { flex-wrap: wrap; }
.map { flex: 2; }
.maps .map { flex: 1 1 40%; }
.map svg { width: 100%; border: 1px solid ${colors.track}; border-radius: 14px; background: ${colors.page}; }
.map text { font-size: 11px; font-weight: 700; text-anchor: middle; fill: ${colors.textSecondary}; }
.map path { fill-rule: evenodd; stroke-linejoin: round; }
.map .compartment { fill: ${colors.card}; stroke: ${colors.border}; stroke-width: 0.7; }
.map .highlighted { fill: ${colors.accent}; fill-opacity: 0.45; }
.map .boundary { fill: none; stroke: ${colors.brand}; stroke-width: 2; }
.map .scale { fill: none; stroke: ${colors.text}; stroke-width: 1.2; }
.map circle { fill: ${colors.brand}; stroke: ${colors.card}; }
.map .pin { font-size: 9px; fill: ${colors.card}; }
.legend { display: flex; flex-wrap: wrap; gap: 2px 12px; margin-top: 4px; }
.key { display: inline-block; width: 8px; height: 8px; margin-right: 5px; border-radius: 4px; }
.key.point { background: ${colors.brand}; }
.key.line { width: 14px; height: 2px; vertical-align: middle; background: ${colors.brand}; }
.key.area { width: 14px; border-radius: 2px; background: ${colors.accent}; opacity: 0.55; }

.tables.split { display: flex; align-items: flex-start; gap: 24px; }
table { width: 100%; line-height: 1.3; border-collapse: collapse; }
th, td { padding: 3px 6px; text-align: right; vertical-align: top; }
td { border-bottom: 1px solid ${colors.track}; }
th { border-bottom: 1px solid ${colors.border}; font-size: 10px; vertical-align: bottom; color: ${colors.textSecondary}; }
th span, td.text span { display: inline-block; max-width: 260px; overflow-wrap: break-word; vertical-align: top; }
th span { max-width: 100px; }
.text { text-align: left; }
.split td { padding-block: 2px; }
.total { break-before: avoid; }
.total td { border: 0; background: ${success.fill}; font-weight: 700; }
.warning { font-weight: 700; color: ${warning.text}; }
.note { margin-top: 3px; break-before: avoid; }

.chart { display: flex; align-items: flex-end; gap: 8px; font-size: 10px; text-align: center; }
.chart > div { flex: 1; }
.bar { display: flex; flex-direction: column-reverse; max-width: 96px; margin: 2px auto 4px; border-radius: 5px; overflow: hidden; }
.legend .axis { margin-left: auto; }

.panorama { margin-top: 8px; overflow-wrap: anywhere; }
.panorama svg { width: 100%; margin-bottom: 4px; border-radius: 8px; }
.panorama circle { fill: ${colors.card}; stroke: ${colors.text}; stroke-width: 0.6; }
.panorama text { font-size: 10px; font-weight: 700; text-anchor: middle; }

footer { break-before: avoid; margin-top: 16px; padding-top: 10px; border-top: 1px solid ${colors.border}; font-size: 10px; color: ${colors.textSecondary}; }
footer p { margin-bottom: 5px; }
footer b { color: ${colors.text}; }
${SPECIES_RULES}
`;
