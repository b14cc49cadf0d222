export interface RelatedApp {
  title: string;
  description: string;
  /** An app is listed only on the platforms where it has a store page. */
  storeUrls: { ios?: string; android?: string };
  /** White strokes on a 24-point grid, drawn for this list, on a tile of `color`. */
  iconAsset: { path: string; color: string };
}

export const RELATED_APPS: readonly RelatedApp[] = [
  {
    title: 'Joplin',
    description: 'Notes. Free and open source.',
    storeUrls: {
      ios: 'https://apps.apple.com/us/app/joplin/id1315599797',
      android: 'https://play.google.com/store/apps/details?id=net.cozic.joplin',
    },
    iconAsset: {
      path: 'M7 3.5h11v17H7z M4.5 8H9 M4.5 12H9 M4.5 16H9 M12 8h3 M12 12h3',
      color: '#2563B8',
    },
  },
  {
    title: 'Loop Habit Tracker',
    description: 'Habits. Free and open source.',
    storeUrls: { android: 'https://play.google.com/store/apps/details?id=org.isoron.uhabits' },
    iconAsset: {
      path: 'M20 12a8 8 0 1 1-2.6-5.9 M18 2.5v4h-4 M8.5 12.5l2.5 2.5 4-5',
      color: '#0B7A70',
    },
  },
  {
    title: 'Kadō',
    description: 'Habits. Free and open source.',
    storeUrls: { ios: 'https://apps.apple.com/app/id6762570244' },
    iconAsset: {
      path: 'M12 21v-9 M12 12c0-4 2.5-7 8-7 0 4.5-3 7-8 7z M12 16c0-3.5-2.5-6-7.5-6 0 4 3 6 7.5 6z',
      color: '#4C7A34',
    },
  },
];
