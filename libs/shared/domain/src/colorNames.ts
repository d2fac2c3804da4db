import { colord } from 'colord';

// Each name applies to hues below maxHue, in degrees. Hues from 345 wrap to red.
const HUE_NAMES = [
  { maxHue: 15, name: 'red' },
  { maxHue: 38, name: 'orange' },
  { maxHue: 65, name: 'yellow' },
  { maxHue: 95, name: 'lime' },
  { maxHue: 165, name: 'green' },
  { maxHue: 190, name: 'teal' },
  { maxHue: 210, name: 'sky blue' },
  { maxHue: 245, name: 'blue' },
  { maxHue: 275, name: 'violet' },
  { maxHue: 305, name: 'purple' },
  { maxHue: 345, name: 'pink' },
];

function describeColor(colorHex: string): string {
  const { h: hue, s: saturation, l: lightness } = colord(colorHex).toHsl();
  if (lightness > 96) return 'white';
  if (lightness < 10) return 'black';

  const hueName = HUE_NAMES.find(({ maxHue }) => hue < maxHue)?.name ?? 'red';
  const baseName = saturation < 20 ? 'gray' : hueName;
  if (lightness > 85) return `pale ${baseName}`;
  if (lightness > 72) return `light ${baseName}`;
  if (lightness > 46) return baseName;
  if (baseName === 'orange') return 'brown';
  return lightness > 30 ? `deep ${baseName}` : `dark ${baseName}`;
}

/** Returns a unique spoken name for each of colors. Repeats are numbered: "Red", "Red 2". */
export function getColorNames(colors: readonly string[]): string[] {
  const countsByDescription = new Map<string, number>();
  return colors.map(describeColor).map((description) => {
    const count = (countsByDescription.get(description) ?? 0) + 1;
    countsByDescription.set(description, count);
    const name = description.charAt(0).toUpperCase() + description.slice(1);
    return count === 1 ? name : `${name} ${count}`;
  });
}
