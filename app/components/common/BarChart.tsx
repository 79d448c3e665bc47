import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { applyAlpha } from '../../theme/colorUtilities';
import { useTheme } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';

const PLOT_HEIGHT = 120;
const AXIS_LABEL_HEIGHT = 20;
const AXIS_LABEL_WIDTH = 96;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.7;
const MUTED_OPACITY = 0.36;
const NO_DATA_OPACITY = 0.14;
const HIGHLIGHT_ALPHA = 0.06;
const MAX_FONT_SCALE = 1.2;

export const BAR_CHART_HEIGHT = PLOT_HEIGHT + SPACING.xs + AXIS_LABEL_HEIGHT;

export interface ChartBar {
  key: string;
  /** 0 draws a baseline mark. null means no data: its mark is fainter and cannot be pressed. */
  value: number | null;
  label?: string;
  /** A short text that stands where the bar would. */
  placeholder?: string;
  accessibilityLabel: string;
  isMuted?: boolean;
  isSelected?: boolean;
}

function getBarOpacity({ value, isMuted }: ChartBar): number {
  if (value === null) {
    return NO_DATA_OPACITY;
  }
  return isMuted || value === 0 ? MUTED_OPACITY : 1;
}

/** The touch target and the texts of one bar. */
function BarColumn({ bar, onPress }: { bar: ChartBar; onPress?(): void }): ReactElement {
  const { colors } = useTheme();
  const highlightStyle = { backgroundColor: applyAlpha(colors.text, HIGHLIGHT_ALPHA) };
  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={bar.isSelected ? `${bar.accessibilityLabel}, selected` : bar.accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [
        styles.column,
        onPress && (pressed || bar.isSelected) && highlightStyle,
      ]}
    >
      {bar.placeholder !== undefined && (
        <AppText
          isCentered
          allowFontScaling={false}
          variant="caption"
          colorRole="secondaryText"
          style={styles.placeholder}
        >
          {bar.placeholder}
        </AppText>
      )}
      <AppText
        isCentered
        variant="captionStrong"
        colorRole={bar.isSelected ? 'text' : 'secondaryText'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.axisLabel}
      >
        {bar.label}
      </AppText>
    </Pressable>
  );
}

interface BarChartProps {
  bars: ChartBar[];
  color: string;
  /** A dashed line, such as a target or an average. */
  referenceLine?: { value: number; label: string };
  onPressBar?(index: number): void;
}

export function BarChart({ bars, color, referenceLine, onPressBar }: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const [plotSize, handlePlotLayout] = useMeasuredSize();
  const plotWidth = plotSize?.width ?? 0;
  const columnWidth = plotWidth / bars.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const maxValue = Math.max(referenceLine?.value ?? 0, ...bars.map((bar) => bar.value ?? 0)) || 1;

  function getBarTop(value: number): number {
    return PLOT_HEIGHT - Math.max(MIN_BAR_HEIGHT, (value / maxValue) * (PLOT_HEIGHT - SPACING.sm));
  }

  const lineTop = getBarTop(referenceLine?.value ?? 0);
  return (
    <View style={styles.chart}>
      <View onLayout={handlePlotLayout} style={styles.plot}>
        <Svg aria-hidden width={plotWidth} height={PLOT_HEIGHT} style={styles.drawing}>
          {referenceLine && (
            <Line
              x2={plotWidth}
              y1={lineTop}
              y2={lineTop}
              stroke={colors.outline}
              strokeDasharray="3 3"
            />
          )}
          {bars.map((bar, index) => {
            const top = getBarTop(bar.value ?? 0);
            const shape = {
              x: index * columnWidth + (columnWidth - barWidth) / 2,
              y: top,
              width: barWidth,
              height: PLOT_HEIGHT - top,
              rx: Math.min(RADII.bar, barWidth / 3, (PLOT_HEIGHT - top) / 2),
            };
            return (
              <G key={bar.key}>
                {/* Hides the reference line behind a translucent bar. */}
                <Rect {...shape} fill={colors.card} />
                <Rect
                  {...shape}
                  fill={bar.value ? color : colors.outline}
                  opacity={getBarOpacity(bar)}
                />
              </G>
            );
          })}
        </Svg>
        {bars.map((bar, index) => (
          <BarColumn
            key={bar.key}
            bar={bar}
            onPress={onPressBar && bar.value !== null ? () => onPressBar(index) : undefined}
          />
        ))}
      </View>
      {referenceLine && (
        <AppText
          variant="captionStrong"
          colorRole="secondaryText"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={{ marginTop: lineTop - SPACING.sm }}
        >
          {referenceLine.label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs },
  plot: { flex: 1, height: BAR_CHART_HEIGHT, flexDirection: 'row' },
  drawing: { position: 'absolute' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', borderRadius: RADII.bar },
  placeholder: { width: SPACING.xxl, marginBottom: SPACING.md },
  axisLabel: { width: AXIS_LABEL_WIDTH, pointerEvents: 'none' },
});
