import type { DeviceLocale } from '../common/deviceLocale';
import { normalizeDigits } from '../common/digits';
import { createIntegerSchema, type IntegerRange } from '../common/integerRange';
import type { VolumeUnit } from '../settings/settings';

const ML_PER_LITER = 1000;
const MIN_LITERS_WITHOUT_DECIMALS = 100;
const ML_PER_US_FL_OZ = 29.5735;
/** Amounts are whole ml, so eight 8 fl oz glasses make 64.1 fl oz. Larger volumes hide that error. */
const MIN_FL_OZ_WITHOUT_DECIMALS = 20;
const DRINK_ML_RANGE: IntegerRange = { min: 10, max: 5000 };

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_THOUSANDS_PATTERN = /^[1-9][.,]\d{3}$/;

export const VOLUME_UNIT_LABELS: Record<VolumeUnit, string> = { ml: 'ml', flOz: 'fl oz' };

/** Formats in the user's locale, with at most 2 decimals. */
export type FormatNumber = (value: number) => string;

export interface DrinkPreset {
  label: 'Cup' | 'Can' | 'Bottle';
  volumeMl: number;
}

/** The usual containers where each unit is used: 8, 12 and 16.9 fl oz in the US. */
export const DRINK_PRESETS: Record<VolumeUnit, readonly DrinkPreset[]> = {
  ml: [
    { label: 'Cup', volumeMl: 200 },
    { label: 'Can', volumeMl: 330 },
    { label: 'Bottle', volumeMl: 500 },
  ],
  flOz: [
    { label: 'Cup', volumeMl: 237 },
    { label: 'Can', volumeMl: 355 },
    { label: 'Bottle', volumeMl: 500 },
  ],
};

export function resolveVolumeUnit(setting: VolumeUnit | null, locale: DeviceLocale): VolumeUnit {
  return setting ?? (locale.usesMetricUnits ? 'ml' : 'flOz');
}

/** Returns whole ml, or fl oz with one decimal. */
function convertFromMl(volumeMl: number, unit: VolumeUnit, round = Math.round): number {
  return unit === 'ml' ? round(volumeMl) : round((volumeMl / ML_PER_US_FL_OZ) * 10) / 10;
}

/** Returns the number and the label to show. Metric volumes are in liters if `scaleMl` is 1 L or more. */
export function getVolumeParts(
  volumeMl: number,
  unit: VolumeUnit,
  scaleMl = volumeMl,
): { value: number; label: string } {
  if (unit === 'ml' && scaleMl >= ML_PER_LITER) {
    const liters = volumeMl / ML_PER_LITER;
    return {
      value: liters >= MIN_LITERS_WITHOUT_DECIMALS ? Math.round(liters) : liters,
      label: 'L',
    };
  }
  const value = convertFromMl(volumeMl, unit);
  const label = VOLUME_UNIT_LABELS[unit];
  return { value: value >= MIN_FL_OZ_WITHOUT_DECIMALS ? Math.round(value) : value, label };
}

/** Returns text such as "250 ml", "1.25 L" or "8.5 fl oz". */
export function formatVolume(
  volumeMl: number,
  unit: VolumeUnit,
  formatNumber: FormatNumber,
): string {
  const { value, label } = getVolumeParts(volumeMl, unit);
  return `${formatNumber(value)} ${label}`;
}

/** Returns text such as "1.25 of 2 L". */
export function formatVolumeProgress(
  volumeMl: number,
  goalMl: number,
  unit: VolumeUnit,
  formatNumber: FormatNumber,
): string {
  const { value } = getVolumeParts(volumeMl, unit, goalMl);
  return `${formatNumber(value)} of ${formatVolume(goalMl, unit, formatNumber)}`;
}

/** Returns the initial text of a volume field, which `parseVolumeText` accepts. */
export function toVolumeText(volumeMl: number, unit: VolumeUnit): string {
  return String(convertFromMl(volumeMl, unit));
}

/** Returns the whole ml typed in `text` with a decimal point or comma, or NaN. */
export function parseVolumeText(text: string, unit: VolumeUnit): number {
  const trimmedText = normalizeDigits(text).trim();
  if (unit === 'ml' && GROUPED_THOUSANDS_PATTERN.test(trimmedText)) {
    return Number(trimmedText.replace(/[.,]/, ''));
  }
  const value = DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
  return Math.round(unit === 'ml' ? value : value * ML_PER_US_FL_OZ);
}

/** Returns text such as "between 50 and 1,000 ml". Bounds round inward, so both can be typed. */
export function formatVolumeRange(
  rangeMl: IntegerRange,
  unit: VolumeUnit,
  formatNumber: FormatNumber,
): string {
  const minText = formatNumber(convertFromMl(rangeMl.min, unit, Math.ceil));
  const maxText = formatNumber(convertFromMl(rangeMl.max, unit, Math.floor));
  return `between ${minText} and ${maxText} ${VOLUME_UNIT_LABELS[unit]}`;
}

/** Validates the volume typed under "Other amount". */
export function validateDrinkVolume(
  text: string,
  unit: VolumeUnit,
  formatNumber: FormatNumber,
): { isValid: true; volumeMl: number } | { isValid: false; message: string } {
  const message = `Enter an amount ${formatVolumeRange(DRINK_ML_RANGE, unit, formatNumber)}.`;
  const result = createIntegerSchema(DRINK_ML_RANGE, message).safeParse(
    parseVolumeText(text, unit),
  );
  return result.success ? { isValid: true, volumeMl: result.data } : { isValid: false, message };
}
