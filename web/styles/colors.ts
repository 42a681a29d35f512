import { type Colors, darkColors, lightColors } from '../../src/theme/colors';

function declareVariables(colors: Colors): string {
  return Object.entries(colors)
    .map(([token, color]) => `--${token}: ${color};`)
    .join(' ');
}

/** Declares the app's colour tokens as CSS variables. Print always uses the light theme. */
export function createColorStylesheet(): CSSStyleSheet {
  const stylesheet = new CSSStyleSheet();
  stylesheet.replaceSync(`
    :root { ${declareVariables(lightColors)} }
    .dark-theme { ${declareVariables(darkColors)} }
    @media screen and (prefers-color-scheme: dark) { :root { ${declareVariables(darkColors)} } }`);
  return stylesheet;
}
