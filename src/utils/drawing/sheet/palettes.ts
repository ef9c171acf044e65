import type { Ink } from './page';

export type Palette = Record<Ink, string>;

export const WHITE_PAPER: Palette = {
  paper: '#FFFFFF',
  line: '#10294F',
  muted: '#566378',
  rule: '#C3CCD9',
  concrete: '#E3E9F1',
  rebar: '#D9530B',
};

export const BLUEPRINT: Palette = {
  paper: '#12345F',
  line: '#F2F7FF',
  muted: '#B2C6E2',
  rule: '#46679A',
  concrete: '#234A7E',
  rebar: '#FFA566',
};
