/** The Jadewell mark in a 200 × 200 view box. The app icon is rendered from the same shapes. */
export const SPROUT_SHAPES: {
  path: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}[] = [
  { path: 'M100 142V76', stroke: '#1B8269', strokeWidth: 5 },
  { path: 'M100 22C124 40 125 70 100 86C75 70 76 40 100 22Z', fill: '#1B8269' },
  { path: 'M97 116C70 124 50 108 47 84C72 77 93 91 97 116Z', fill: '#3FA586' },
  { path: 'M103 120C130 128 151 112 154 88C129 81 107 95 103 120Z', fill: '#7DC5AB' },
  { path: 'M100 42V78M94 114L64 95M106 118L137 99', stroke: '#DCEFE6', strokeWidth: 1.6 },
  { path: 'M100 138H67A23 23 0 0 0 67 184H100Z', fill: '#F3C39B' },
  { path: 'M100 138H133A23 23 0 0 1 133 184H100Z', fill: '#FFFFFF' },
  { path: 'M60 150H79', stroke: '#FCEEDF', strokeWidth: 7 },
];
