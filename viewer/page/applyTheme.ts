import { colours, opacities, radii, sizes, typography } from '../../src/config/theme';

const PIXELS_PER_REM = 16;

function defineProperties<Token>(
  prefix: string,
  tokens: Record<string, Token>,
  formatToken: (token: Token) => string = String,
): void {
  Object.entries(tokens).forEach(([name, token]) =>
    document.documentElement.style.setProperty(`--${prefix}-${name}`, formatToken(token)),
  );
}

/** Publishes the phone's design tokens as CSS custom properties, such as `--colour-accent`. */
export function applyTheme(): void {
  defineProperties('colour', colours);
  defineProperties('opacity', opacities);
  defineProperties('radius', radii, radius => `${radius}px`);
  defineProperties('size', sizes, size => `${size}px`);
  defineProperties(
    'font',
    typography,
    ({ fontSize, lineHeight, fontFamily }) =>
      `${fontSize / PIXELS_PER_REM}rem/${lineHeight / fontSize} ${fontFamily}, sans-serif`,
  );
}
