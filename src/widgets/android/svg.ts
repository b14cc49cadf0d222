import type { HexColor } from '../../styles/accents';
import type { WidgetIcon } from '../widgetIcons';

function createCirclePath(radius: number): string {
  const arc = `A${radius} ${radius} 0 0 1 12`;
  return `M12 ${12 - radius}${arc} ${12 + radius}${arc} ${12 - radius}Z`;
}

/** Stroked paths on a 24 × 24 grid. */
const ICON_PATHS: Record<WidgetIcon, string> = {
  alert: `${createCirclePath(10)}M12 7.5v5M12 16.4v.1`,
  calendar: 'M6 4.5h12q3 0 3 3V18q0 3-3 3H6q-3 0-3-3V7.5q0-3 3-3ZM3 10h18M8 2.5v4M16 2.5v4',
  check: 'M4 12.5l5.5 5.5L20 6.5',
  clock: `${createCirclePath(10)}M12 6.5V12l3.5 2.5`,
  cup: 'M3 9h14v7q0 5-5 5H8q-5 0-5-5ZM17 10h1.5a3.5 3.5 0 0 1 0 7H17M6 2.5v3M10 2.5v3M14 2.5v3',
  flag: 'M5 22V3.5q3.5-2 7.5 0t7.5 0V14q-3.5 2-7.5 0T5 14',
  refresh: 'M20.5 14.5A9 9 0 1 1 19 6.5l2 2.5M21 3.5V9h-5.5',
  target: `${createCirclePath(10)}${createCirclePath(6)}${createCirclePath(2)}`,
  warning: 'M12 3l10 17.5H2ZM12 10v4M12 17.2v.1',
};

function createSvg(size: number, strokeWidth: number, content: string): string {
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}" fill="none" ` +
    `stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round">${content}</svg>`
  );
}

export function createIconSvg(icon: WidgetIcon, color: HexColor): string {
  return createSvg(24, 2.25, `<path d="${ICON_PATHS[icon]}" stroke="${color}"/>`);
}

/** A ring that closes clockwise from the top as `progress` goes from 0 to 1. */
export function createRingSvg(progress: number, color: HexColor, trackColor: HexColor): string {
  const radius = 45;
  const circumference = 2 * Math.PI * radius;
  const circle = `cx="50" cy="50" r="${radius}"`;
  const dashes = `${(progress * circumference).toFixed(2)} ${circumference.toFixed(2)}`;
  const track = `<circle ${circle} stroke="${trackColor}"/>`;
  const arc = `<circle ${circle} stroke="${color}" stroke-dasharray="${dashes}" transform="rotate(-90 50 50)"/>`;
  return createSvg(100, 9.5, progress > 0 ? track + arc : track);
}
