import { i18n } from '@/i18n';
import { formatNumber } from '@/utils/text';

export const RADIUS_OPTIONS_KM = [10, 25, 50, 100] as const;

export function formatKilometers(distanceKm: number): string {
  return i18n.t('discover.kilometres', { distance: formatNumber(distanceKm) });
}

/** One decimal under 10 km. The origin is rounded to about 100 m, so nothing is shown as less. */
export function formatDistance(distanceM: number): string {
  const distanceKm = Math.max(0.1, distanceM / 1000);
  return formatKilometers(Number(distanceKm.toFixed(distanceKm < 10 ? 1 : 0)));
}
