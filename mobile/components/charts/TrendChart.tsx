import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart, type lineDataItem } from 'react-native-gifted-charts';

import { Text } from '@/components/ui';
import { type Colors, fonts, radius, typography } from '@/constants/theme';
import { spansYear, type TrendSample } from '@/domain/trend';
import { useFontScale } from '@/hooks/useFontScale';
import { useFormat } from '@/hooks/useFormat';
import { useColors, useStyles } from '@/hooks/useTheme';

import { getTimeOffsets, getValueAxis, selectLabels } from './scales';

const PLOT_HEIGHT = 112;
const VALUE_LABEL_WIDTH = 36;
const DATE_LABEL_WIDTH = 56;
const YEAR_LABEL_WIDTH = 40;
/** Leaves room for half a date label beside the first and the last sample. */
const PLOT_INSET = 18;
const MARKER_SIZE = 12;

type TrendChartProps = {
  /** At least two, in order of time. */
  samples: readonly TrendSample[];
  unit: string;
};

/** A line chart whose samples are spaced by date. */
export function TrendChart({ samples, unit }: TrendChartProps): ReactElement {
  const styles = useStyles(createStyles);
  const colors = useColors();
  const { formatDate, formatShortDate, formatDecimal } = useFormat();
  const [width, setWidth] = useState(0);

  const fontScale = useFontScale();
  const hasYearLabels = spansYear(samples);
  const valueLabelWidth = VALUE_LABEL_WIDTH * fontScale;
  const dateLabelWidth = (hasYearLabels ? YEAR_LABEL_WIDTH : DATE_LABEL_WIDTH) * fontScale;
  // The library's labels follow the system's font scale without a limit.
  const valueFontSize = typography.caption.fontSize * (fontScale / useWindowDimensions().fontScale);
  const plotWidth = width - valueLabelWidth;
  const lineWidth = plotWidth - 2 * PLOT_INSET;
  const offsets = getTimeOffsets(samples, lineWidth);
  const axis = getValueAxis(samples.map(({ value }) => value));
  const points = samples.map(({ timeMs, value }, index) => ({
    value,
    date: new Date(timeMs),
    offset: offsets[index] ?? 0,
  }));

  const data = points.map(({ value, date, offset }, index): lineDataItem => {
    const label = `${formatDate(date.toISOString())}: ${formatDecimal(value)} ${unit}`;
    return {
      value,
      spacing: (offsets[index + 1] ?? offset) - offset,
      customDataPoint: () => (
        <View accessible role="img" aria-label={label} style={styles.marker} />
      ),
    };
  });
  const dateLabels = points.map(({ date, offset }) => ({
    offset,
    text: hasYearLabels ? String(date.getFullYear()) : formatShortDate(date.toISOString()),
  }));

  return (
    <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {plotWidth > 0 && (
        <LineChart
          data={data}
          width={plotWidth - MARKER_SIZE}
          height={PLOT_HEIGHT}
          // The area's corner is placed by this mean spacing, not by the samples' own.
          spacing={lineWidth / (samples.length - 1)}
          initialSpacing={PLOT_INSET}
          endSpacing={MARKER_SIZE}
          disableScroll
          color={colors.action}
          thickness={2.5}
          dataPointsWidth={MARKER_SIZE}
          dataPointsHeight={MARKER_SIZE}
          areaChart
          startFillColor={colors.accent}
          endFillColor={colors.accent}
          startOpacity={0.28}
          endOpacity={0.06}
          yAxisOffset={axis.min}
          stepValue={axis.step}
          noOfSections={axis.sectionCount}
          maxValue={axis.step * axis.sectionCount}
          showFractionalValues={false}
          yAxisThickness={0}
          yAxisLabelWidth={valueLabelWidth}
          yAxisTextStyle={{
            fontFamily: fonts.regular,
            fontSize: valueFontSize,
            color: colors.textSecondary,
          }}
          rulesType="solid"
          rulesColor={colors.divider}
          xAxisColor={colors.track}
          xAxisLabelsHeight={0}
        />
      )}
      {/* The library sizes each label by its spacing, which is close to 0 for nearby dates. */}
      {selectLabels(dateLabels, dateLabelWidth).map(({ text, offset }) => (
        <Text
          key={offset}
          variant="caption"
          color="secondary"
          align="center"
          aria-hidden
          style={[
            styles.dateLabel,
            {
              left: valueLabelWidth + PLOT_INSET + offset - dateLabelWidth / 2,
              width: dateLabelWidth,
            },
          ]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    chart: { height: PLOT_HEIGHT + 40 },
    marker: {
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      borderWidth: 2.5,
      borderRadius: radius.full,
      borderColor: colors.action,
      backgroundColor: colors.card,
    },
    dateLabel: { position: 'absolute', bottom: 0 },
  });
