import type { Notice } from '@/locales/descriptions/stand';
import type { Species } from '@/types/api';

import type { OutlineMap } from './outlineMap';
import type { PanoramaFigure } from './panoramas';

export type CellDetails = {
  text: string;
  /** Small text below `text`. */
  note?: string;
  /** Highlighted text below `text`. */
  warning?: string;
  /** Adds the species' colour before `text`. */
  species?: Species;
};

export type Cell = string | CellDetails;

export type ReportTable = {
  /** The number of left-aligned columns; the rest hold figures. 1 by default. */
  textColumnCount?: number;
  header?: Cell[];
  rows: Cell[][];
  totals?: Cell[][];
};

export type BarChart = {
  bars: { label: string; total: string; segments: { species: Species; heightPx: number }[] }[];
  legend: { species: Species; label: string }[];
  axis: string;
};

export type ReportSection = {
  title: string;
  /** Several tables stand side by side. */
  tables?: ReportTable[];
  chart?: BarChart;
  panoramas?: PanoramaFigure[];
  notes?: (string | false | undefined)[];
};

export type SummaryFigure = { name: string; value: string };

/** The content of a PDF. Every string is plain text, which `renderReport` escapes. */
export type Report = {
  kind: string;
  subject: string;
  subtitle: string;
  summary: {
    name: string;
    value: string;
    captions: (string | false | undefined)[];
    figures: SummaryFigure[];
  };
  /** Stands beside the summary. */
  sideMap?: OutlineMap;
  /** Stand below the summary. */
  wideMaps?: OutlineMap[];
  notices: (Notice | undefined)[];
  sections: (ReportSection | false | undefined)[];
  method: string[];
  credits: string[];
};

export type ReportContext = {
  now: Date;
  /** Resolves to undefined when the panorama is not available. */
  readPanoramaDataUri: (measurementId: string) => Promise<string | undefined>;
};
