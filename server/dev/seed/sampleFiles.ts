import { range } from 'es-toolkit';
import sharp from 'sharp';

export type SampleFileName = 'rotor.jpg' | 'brake-pad.jpg' | 'tire.jpg' | 'roadside-report.pdf';

function drawScene(backgroundColor: string, shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <defs>
      <radialGradient id="light"><stop stop-color="${backgroundColor}"/><stop offset="1" stop-color="#17181c"/></radialGradient>
      <linearGradient id="steel" x2="1" y2="1">
        <stop stop-color="#e3e6ea"/><stop offset=".45" stop-color="#8d939c"/><stop offset=".6" stop-color="#c9cdd3"/><stop offset="1" stop-color="#5d626b"/>
      </linearGradient>
    </defs>
    <rect x="-300" y="-300" width="1800" height="1500" fill="url(#light)"/>${shapes}
  </svg>`;
}

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return range(count).map(drawShape).join('');
}

const DRAWINGS = {
  'rotor.jpg': drawScene(
    '#565d69',
    `<g transform="translate(570 450)">
      <circle r="395" fill="#6b4a33"/><circle r="380" fill="url(#steel)"/>
      ${repeatShape(17, (index) => `<circle r="${205 + index * 10}" fill="none" stroke="#2c2f35" stroke-opacity=".${(index % 3) + 1}" stroke-width="${(index % 4) + 1}"/>`)}
      <circle r="190" fill="#4b4039"/><circle r="165" fill="#6f6860"/><circle r="58" fill="#26272b"/>
      ${repeatShape(5, (index) => `<circle cy="-112" r="21" fill="url(#steel)" stroke="#26272b" stroke-width="6" transform="rotate(${index * 72})"/>`)}
      <path d="M300 -290a420 420 0 0 1 60 500l-150 -80a250 250 0 0 0 -35 -300z" fill="#33363d" stroke="#1b1c20" stroke-width="22" stroke-linejoin="round"/>
    </g>`,
  ),
  'brake-pad.jpg': drawScene(
    '#9a8768',
    `<g transform="translate(600 400) rotate(-9)" stroke-linejoin="round">
      <path d="M-420 -70q420 -260 840 0l-80 250q-340 -130 -680 0z" fill="#24262b" stroke="#24262b" stroke-width="50"/>
      <path d="M-360 -55q360 -210 720 0l-55 180q-305 -115 -610 0z" fill="#6d6862" stroke="#57524c" stroke-width="14"/>
      ${repeatShape(6, (index) => `<path d="M${index * 8 - 345} ${index * 26 - 35}q${345 - index * 8} ${index * 13 - 195} ${690 - index * 16} 0" fill="none" stroke="#b9b4ab" stroke-opacity=".45" stroke-width="4"/>`)}
      <rect x="-9" y="-168" width="18" height="245" fill="#24262b"/>
      <rect x="-430" y="270" width="860" height="110" rx="10" fill="url(#steel)"/>
      ${repeatShape(41, (index) => `<rect x="${index * 20 - 402}" y="270" width="4" height="${index % 5 === 0 ? 55 : 30}" fill="#24262b"/>`)}
    </g>`,
  ),
  'tire.jpg': drawScene(
    '#2a2c31',
    `<g transform="rotate(-12 600 450)">
      ${repeatShape(45, (index) => `<rect x="${(index % 5) * 230 + 40}" y="${Math.floor(index / 5) * 150 - 220 + (index % 5) * 25}" width="190" height="128" rx="16" fill="#4a4d55"/>`)}
      <circle cx="610" cy="490" r="44" fill="url(#steel)"/><path d="M584 490h52M610 464v52" stroke="#33363d" stroke-width="10"/>
    </g>`,
  ),
};

const REPORT_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R
  /Resources <</Font <</F1 <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>>>>>>>> endobj
4 0 obj <</Length 66>> stream
BT /F1 18 Tf 72 720 Td (Roadside report: jump start, 11.6 V) Tj ET
endstream endobj
trailer <</Root 1 0 R>>
%%EOF`;

export async function renderSampleFile(fileName: SampleFileName): Promise<Buffer> {
  return fileName === 'roadside-report.pdf'
    ? Buffer.from(REPORT_PDF)
    : sharp(Buffer.from(DRAWINGS[fileName])).jpeg().toBuffer();
}
