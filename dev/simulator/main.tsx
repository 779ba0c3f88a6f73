import { createRoot } from 'react-dom/client';
import { darkPalette, lightPalette, type ColorName } from '../../src/theme/palettes';
import { openSimulator } from './simulatorApi';
import { SimulatorPage } from './SimulatorPage';
import './page.css';
import './phone.css';

for (const name of Object.keys(lightPalette) as ColorName[]) {
  document.body.style.setProperty(`--${name}`, `light-dark(${lightPalette[name]}, ${darkPalette[name]})`);
}

const root = createRoot(document.body.appendChild(document.createElement('div')));

// `?number=` selects a dealership other than the seeded one.
openSimulator(new URLSearchParams(location.search).get('number')).then(
  (dealership) => root.render(<SimulatorPage dealership={dealership} />),
  (error: Error) =>
    root.render(
      <div className="load-error" role="alert">
        <h1>The simulator couldn’t start</h1>
        <p>{error.message}</p>
        <button className="button" onClick={() => location.reload()}>
          Retry
        </button>
      </div>,
    ),
);
