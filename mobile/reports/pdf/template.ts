import { LOGO_PATHS } from '@/constants/logo';
import { lightColors } from '@/constants/theme/colors';

import { REPORT_STYLES } from './styles';

const CELL = `{{#species}}<i class="key {{.}}"></i>{{/species}}<span>{{text}}</span>
{{#note}}<small>{{.}}</small>{{/note}}{{#warning}}<small class="warning">{{.}}</small>{{/warning}}`;

const TABLE = `<table>
  <thead>{{#header}}<tr>{{#cells}}<th class="{{alignment}}">{{> cell}}</th>{{/cells}}</tr>{{/header}}</thead>
  <tbody>
    {{#rows}}<tr>{{#cells}}<td class="{{alignment}}">{{> cell}}</td>{{/cells}}</tr>{{/rows}}
    {{#totals}}<tr class="total">{{#cells}}<td class="{{alignment}}">{{> cell}}</td>{{/cells}}</tr>{{/totals}}
  </tbody>
</table>`;

const MAP = `<figure class="map">
  <svg viewBox="0 0 {{width}} {{height}}">
    {{#shapes}}<path class="{{style}}" d="{{path}}"/>{{/shapes}}
    {{#pins}}<circle cx="{{x}}" cy="{{y}}" r="{{radius}}"/><text class="pin" x="{{x}}" y="{{y}}" dy="0.35em">{{text}}</text>{{/pins}}
    {{#labels}}<text x="{{x}}" y="{{y}}" dy="0.35em">{{text}}</text>{{/labels}}
    <g transform="translate(14 {{height}})">
      <path class="scale" d="M0 -17v5h{{scaleWidth}}v-5"/>
      <text x="5" y="-18" style="text-anchor: start">{{scaleLabel}}</text>
    </g>
    <g transform="translate({{width}} 0)">
      <path class="scale" d="M-18 42v-17m-4 6l4 -6l4 6"/><text x="-18" y="20">{{northLabel}}</text>
    </g>
  </svg>
  <figcaption class="legend">{{#legend}}<span><i class="key {{style}}"></i>{{label}}</span>{{/legend}}</figcaption>
</figure>`;

const CHART = `<figure>
  <div class="chart">
    {{#bars}}<div>
      <b>{{total}}</b>
      <div class="bar">{{#segments}}<div class="{{species}}" style="height: {{heightPx}}px"></div>{{/segments}}</div>
      {{label}}
    </div>{{/bars}}
  </div>
  <figcaption class="legend">
    {{#legend}}<span><i class="key {{species}}"></i>{{label}}</span>{{/legend}}<span class="axis">{{axis}}</span>
  </figcaption>
</figure>`;

// The image is embedded once, and each strip shows a part of it.
const PANORAMA = `<figure class="panorama">
  <svg height="0" style="margin: 0"><defs>
    <image id="{{id}}" y="{{imageY}}" width="360" height="{{imageHeight}}" preserveAspectRatio="none" href="{{dataUri}}"/>
  </defs></svg>
  {{#viewBoxes}}<svg viewBox="{{.}}">
    <use href="#{{id}}"/>
    {{#markers}}<g transform="translate({{x}} {{y}}) scale(0.25)"><circle r="8"/><text dy="0.35em">{{number}}</text></g>{{/markers}}
  </svg>{{/viewBoxes}}
  <figcaption>{{caption}}</figcaption>
</figure>`;

export const REPORT_PARTIALS = {
  cell: CELL,
  table: TABLE,
  map: MAP,
  chart: CHART,
  panorama: PANORAMA,
};

/** A Mustache template. It has no unescaped variable, so users' text stays text. */
export const REPORT_TEMPLATE = `<!doctype html>
<html lang="{{language}}">
<head>
  <meta charset="utf-8">
  <title>{{kind}}: {{subject}}</title>
  <style>${REPORT_STYLES}</style>
</head>
<body>
  <header>
    <svg viewBox="0 0 48 48">
      <path fill="${lightColors.accent}" d="${LOGO_PATHS.slot}"/><path fill="${lightColors.card}" d="${LOGO_PATHS.tree}"/>
    </svg>
    <b>Hahlo</b><span><strong>{{kind}}</strong> · {{date}}</span>
  </header>
  <h1>{{subject}}</h1>
  <p class="subtitle">{{subtitle}}</p>
  <div class="row">
    {{#summary}}<div class="summary">
      <p class="name">{{name}}</p>
      <p class="value">{{value}}</p>
      {{#captions}}<p>{{.}}</p>{{/captions}}
      <div class="figures">{{#figures}}<div><b>{{value}}</b>{{name}}</div>{{/figures}}</div>
    </div>{{/summary}}
    {{#sideMap}}{{> map}}{{/sideMap}}
  </div>
  {{#notices}}<p class="notice"><b>{{title}}.</b> {{message}}</p>{{/notices}}
  {{#wideMaps.length}}<div class="row maps">{{#wideMaps}}{{> map}}{{/wideMaps}}</div>{{/wideMaps.length}}
  {{#sections}}<section{{#isShort}} class="unbroken"{{/isShort}}>
    <h2>{{title}}</h2>
    <div class="tables{{#isSplit}} split{{/isSplit}}">{{#tables}}{{> table}}{{/tables}}</div>
    {{#chart}}{{> chart}}{{/chart}}
    {{#panoramas}}{{> panorama}}{{/panoramas}}
    {{#notes}}<p class="note">{{.}}</p>{{/notes}}
  </section>{{/sections}}
  <footer>
    <p><b>{{methodTitle}}.</b>{{#method}} {{.}}{{/method}}</p>
    {{#credits.length}}<p><b>{{creditsTitle}}.</b>{{#credits}} {{.}}{{/credits}} {{licence}}</p>{{/credits.length}}
    <p><b>{{disclaimer}}</b></p>
  </footer>
</body>
</html>`;
