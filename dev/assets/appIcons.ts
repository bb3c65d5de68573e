const PRIMARY = '#1F7A55';
const PRIMARY_DARK = '#155C40';
const PAPER = '#F4F2ED';
const ACCENT = '#05BB42';
const WHITE = '#FFFFFF';

const BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="${PRIMARY}"/><stop offset="0.8" stop-color="${PRIMARY_DARK}"/>
  </linearGradient>
  <rect x="-50" y="-50" width="100" height="100" fill="url(#background)"/>`;

interface IconOptions {
  letterColor: string;
  dotColor: string;
  /** At 1, the mark takes 60% of the image's height. */
  scale: number;
  background?: string;
}

/** Draws the wordmark's "p.". */
function drawIcon({ letterColor, dotColor, scale, background = '' }: IconOptions): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">
    ${background}
    <g transform="scale(${scale})">
      <g fill="none" stroke="${letterColor}" stroke-width="11.5" stroke-linecap="round">
        <circle cx="-6" cy="-8.5" r="15.5"/><path d="M-21.5-8.5V24.5"/>
      </g>
      <circle cx="24" cy="6.25" r="6.5" fill="${dotColor}"/>
    </g>
  </svg>`;
}

// Android masks an adaptive icon, and only the central 61% is always visible.
const ADAPTIVE_SCALE = 0.68;

export const APP_ICONS = [
  {
    name: 'icon',
    sizePx: 1024,
    svg: drawIcon({ letterColor: PAPER, dotColor: ACCENT, scale: 1, background: BACKGROUND }),
  },
  {
    name: 'adaptiveIcon',
    sizePx: 1024,
    svg: drawIcon({ letterColor: PAPER, dotColor: ACCENT, scale: ADAPTIVE_SCALE }),
  },
  {
    name: 'notificationIcon',
    sizePx: 96,
    svg: drawIcon({ letterColor: WHITE, dotColor: WHITE, scale: 1.4 }),
  },
  {
    name: 'splashIcon',
    sizePx: 1024,
    svg: drawIcon({ letterColor: PRIMARY_DARK, dotColor: ACCENT, scale: 1 }),
  },
];
