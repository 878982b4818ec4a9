export interface Trail {
  name: string;
  distanceKm: number;
  ascentMeters: number;
  /** Degrees; tints the trail's picture. */
  hue: number;
}

export const FEATURED_TRAIL: Trail = {
  name: 'Eagle Ridge Loop',
  distanceKm: 11.4,
  ascentMeters: 640,
  hue: 160,
};

export const TRAILS: Trail[] = [
  { name: 'Cedar Falls', distanceKm: 4.2, ascentMeters: 180, hue: 140 },
  { name: 'Mirror Lake', distanceKm: 7.8, ascentMeters: 310, hue: 200 },
  { name: 'Red Rock Canyon', distanceKm: 9.1, ascentMeters: 420, hue: 18 },
  { name: 'Lupine Meadow', distanceKm: 3.5, ascentMeters: 90, hue: 265 },
  { name: 'Granite Pass', distanceKm: 16.3, ascentMeters: 1120, hue: 220 },
  { name: 'Aspen Hollow', distanceKm: 5.6, ascentMeters: 240, hue: 42 },
  { name: 'Fern Creek', distanceKm: 6.0, ascentMeters: 150, hue: 115 },
  { name: 'Sunset Bluff', distanceKm: 2.9, ascentMeters: 130, hue: 345 },
  { name: 'Glacier Overlook', distanceKm: 13.7, ascentMeters: 980, hue: 188 },
  { name: 'Juniper Flats', distanceKm: 8.4, ascentMeters: 200, hue: 85 },
  { name: 'Raven Peak', distanceKm: 18.2, ascentMeters: 1460, hue: 245 },
  { name: 'Otter Cove', distanceKm: 4.9, ascentMeters: 60, hue: 175 },
];

export function formatTrailSummary({ distanceKm, ascentMeters }: Trail): string {
  return `${distanceKm.toFixed(1)} km · ${ascentMeters} m ascent`;
}
