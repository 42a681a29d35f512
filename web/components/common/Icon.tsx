import type { ReactElement } from 'react';

// Inline paths: the app's icon font is larger than the rest of the page.
const ICON_PATHS = {
  close: 'M6 6l12 12M18 6L6 18',
  flag: 'M5 21V4c5-2.5 9 2.5 14 0v10c-5 2.5-9-2.5-14 0',
  location: 'M12 21c4.5-5 7-8.5 7-11.5a7 7 0 0 0-14 0c0 3 2.5 6.5 7 11.5zM12 7a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5z',
  offline: 'M3 3l18 18M6.5 9.5a4.5 4.5 0 0 0 0 9H15M10 5.8a6 6 0 0 1 8 4.7 4 4 0 0 1 3 6.7',
  people:
    'M9 4a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7zM2.5 20c.5-7.5 12.5-7.5 13 0zM16 4.2a3.5 3.5 0 0 1 0 6.6M18 14.8c2 .8 3.3 2.5 3.5 5.2',
  print: 'M7 8V3h10v5M7 17H5a2 2 0 0 1-2-2v-5a2 2 0 0 1 2-2h14a2 2 0 0 1 2 2v5a2 2 0 0 1-2 2h-2M7 13h10v8H7z',
  search: 'M10.5 3.5a7 7 0 1 0 0 14 7 7 0 0 0 0-14zM15.5 15.5l5 5',
};

export type IconName = keyof typeof ICON_PATHS;

export function Icon({ name }: { name: IconName }): ReactElement {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden>
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}
