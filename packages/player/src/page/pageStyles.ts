import { ELEMENT_IDS } from './pageFormat';

const panel = `#${ELEMENT_IDS.panel}`;

/** The body's padding is where the player reads the safe-area insets from. */
export const PAGE_STYLES = `
html { height: 100%; background: #000; font: 16px/1.45 system-ui, sans-serif; }
body {
  margin: 0; overflow: hidden; color: #fff;
  padding: env(safe-area-inset-top) env(safe-area-inset-right)
    env(safe-area-inset-bottom) env(safe-area-inset-left);
}
canvas {
  position: fixed; inset: 0; width: 100%; height: 100%; outline: none;
  touch-action: none; -webkit-user-select: none; user-select: none;
}
${panel} {
  position: fixed; inset: 0; display: grid; gap: 20px; place-content: safe center;
  justify-items: center; padding: 24px; overflow: auto; overflow-wrap: anywhere;
  background: #17171ae6; backdrop-filter: blur(8px); text-align: center;
}
${panel}[hidden] { display: none; }
${panel} > * { margin: 0; max-width: 36rem; }
h1 { font-size: clamp(26px, 7vmin, 48px); line-height: 1.15; }
small { color: #bdbdc4; font-size: 14px; }
button {
  min-width: 180px; padding: 14px 32px; border: 0; border-radius: 8px;
  background: #fff; color: #17171a; font: 600 18px system-ui, sans-serif; cursor: pointer;
}
button:active { background: #d4d4d9; }
button:focus-visible { outline: 2px solid #fff; outline-offset: 3px; }
`;
