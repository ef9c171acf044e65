import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import type { SiteMapProps } from '../../src/utils/platform/services';

const MAP_COLORS = {
  light: { land: '#ECE9E1', street: '#FFFFFF', park: '#CFE5C3', water: '#B5D5EE' },
  dark: { land: '#2A3038', street: '#434B57', park: '#24402F', water: '#1B3653' },
};

/** A schematic street map with a pin. It shows the same streets for all coordinates. */
export function BrowserSiteMap({ label }: SiteMapProps): ReactElement {
  const { scheme, colors } = useTheme();
  const { land, street, park, water } = MAP_COLORS[scheme];
  return (
    <svg role="img" aria-label={label} viewBox="0 0 360 180" style={{ background: land }}>
      <g transform="rotate(-14 180 90)" fill="none" stroke={street}>
        <pattern id="blocks" width="48" height="36" patternUnits="userSpaceOnUse">
          <path d="M0 2H48M2 0V36" strokeWidth="3" />
        </pattern>
        <rect x="-60" y="-60" width="480" height="300" fill="url(#blocks)" stroke="none" />
        <rect x="244" y="40" width="92" height="68" fill={park} stroke="none" />
        <path d="M-60 110H420M146 -60V240" strokeWidth="8" />
      </g>
      <path d="M-10 40C50 60 40 130 120 195" fill="none" stroke={water} strokeWidth="16" />
      <path
        d="M180 96c-9-11-15-18-15-26a15 15 0 0 1 30 0c0 8-6 15-15 26z"
        fill={colors.accent}
        stroke="white"
        strokeWidth="2"
      />
      <circle cx="180" cy="70" r="5" fill="white" />
    </svg>
  );
}
