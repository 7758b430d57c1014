// SVG fragments on a 900 by 1200 canvas. Subjects stay in the middle, which a viewfinder keeps.

const SHADOW = 'style="filter: drop-shadow(0 10px 14px #0007)"';

const TABLE = `
  <linearGradient id="wood" x2="1" y2="1">
    <stop stop-color="#A9794C"/><stop offset="1" stop-color="#6F4828"/>
  </linearGradient>
  <rect width="900" height="1200" fill="url(#wood)"/>
  <path d="M0 190H900M0 470H900M0 750H900M0 1030H900" stroke="#4A2E16" stroke-width="4" opacity=".4"/>`;

const RECEIPT_ROWS = [
  ['TOMATOES 2 HEAPS', '40.00'],
  ['ONIONS 1KG', '25.00'],
  ['CHISENSE 500G', '170.00'],
  ['EGGS TRAY 30', '110.00'],
  ['', ''],
  ['TOTAL ZMW', '345.00'],
  ['CASH', '350.00'],
  ['CHANGE', '5.00'],
].map(
  ([name, amount], index) =>
    `<text x="250" y="${450 + index * 42}">${name}</text>
     <text x="650" y="${450 + index * 42}" text-anchor="end">${amount}</text>`,
);

export const RECEIPT = `${TABLE}
  <g transform="rotate(-2 450 600)" font-family="monospace" font-size="24" fill="#27272A">
    <path d="M220 220H680V980${'l-10 12-10-12'.repeat(23)}Z" fill="#FCFBF7" ${SHADOW}/>
    <g text-anchor="middle">
      <text x="450" y="295" font-size="36" font-weight="bold">KABWATA FRESH</text>
      <text x="450" y="332" font-size="20">Chilimbulu Road, Lusaka</text>
      <text x="450" y="364" font-size="20">TILL 02 - SAMPLE RECEIPT</text>
      <text x="450" y="945" font-size="20">ZIKOMO! CALL AGAIN</text>
    </g>
    ${RECEIPT_ROWS.join('')}
    <path d="M250 398H650M250 612H650M250 780H650" stroke="#52525B" stroke-width="2" stroke-dasharray="8 6"/>
    <path d="M290 858H610" stroke="#27272A" stroke-width="76" stroke-dasharray="4 3 9 4 2 6 6 2 3 7 2"/>
  </g>`;

const PORTRAIT = `
  <path d="M90 1200C90 940 250 870 450 870S810 940 810 1200Z" fill="#0F766E"/>
  <path d="M365 720H535V885Q450 985 365 885Z" fill="#6B4027"/>
  <ellipse cx="450" cy="465" rx="205" ry="200" fill="#1C1512"/>
  <g fill="#80502F">
    <ellipse cx="272" cy="580" rx="30" ry="48"/><ellipse cx="628" cy="580" rx="30" ry="48"/>
    <path d="M278 520C278 340 622 340 622 520 630 700 550 800 450 800S270 700 278 520Z"/>
  </g>
  <path d="M345 548q35-34 70 0-35 24-70 0M485 548q35-34 70 0-35 24-70 0M385 690q65 16 130 0-65 76-130 0" fill="#FAF5EF"/>
  <circle cx="380" cy="545" r="14" fill="#1C1512"/><circle cx="520" cy="545" r="14" fill="#1C1512"/>
  <g fill="none" stroke-linecap="round" stroke-width="10">
    <path d="M340 500q40-22 78-4M482 496q38-18 78 4" stroke="#1C1512"/>
    <path d="M412 636q38 28 76 0" stroke="#5A341E"/>
  </g>`;

export const SELFIE = `
  <rect width="900" height="1200" fill="#E9DFCF"/>
  <path d="M620 0H900V760L620 640Z" fill="#FFF8EA" opacity=".7"/>${PORTRAIT}`;

function drawCard(heading: string, fields: string[][], picture: string): string {
  const rows = fields.map(
    ([label, value], index) =>
      `<text x="372" y="${556 + index * 50}" font-size="12">${label}</text>
       <text x="372" y="${578 + index * 50}" font-size="20" font-family="monospace" font-weight="bold">${value}</text>`,
  );
  return `${TABLE}
    <g font-family="sans-serif" fill="#1F3D2B">
      <rect x="210" y="446" width="480" height="308" rx="16" fill="#D5E8CF" ${SHADOW}/>
      <text x="450" y="486" text-anchor="middle" font-size="21" font-weight="bold">${heading}</text>
      <text x="450" y="512" text-anchor="middle" font-size="13">SAMPLE FOR TESTING - NOT A DOCUMENT</text>
      <rect x="232" y="550" width="120" height="160" fill="#F1F5EC"/>
      ${picture}${rows.join('')}
      <text x="450" y="650" transform="rotate(-16 450 620)" text-anchor="middle" font-size="72"
        font-weight="bold" fill="#B91C1C" opacity=".25">SPECIMEN</text>
    </g>`;
}

export const NRC_FRONT = drawCard(
  'NATIONAL REGISTRATION CARD',
  [
    ['NUMBER', '123456/78/1'],
    ['FULL NAME', 'SPECIMEN HOLDER'],
    ['DATE OF BIRTH', '12.04.1998'],
    ['PLACE OF BIRTH', 'LUSAKA'],
  ],
  `<g transform="translate(232 550) scale(.1333)">${PORTRAIT}</g>`,
);

const THUMBPRINT = [6, 13, 20, 27, 34, 41].map(
  radius =>
    `<ellipse cx="292" cy="630" rx="${radius}" ry="${radius * 1.4}" fill="none" stroke="#3B4A7A"
      stroke-width="3" stroke-dasharray="${radius * 2} 5"/>`,
);

export const NRC_BACK = drawCard(
  'REGISTRATION DETAILS',
  [
    ['VILLAGE', 'SPECIMEN'],
    ['CHIEF', 'SPECIMEN'],
    ['DISTRICT', 'LUSAKA'],
    ['REGISTERED', '20.05.2014'],
  ],
  THUMBPRINT.join(''),
);
