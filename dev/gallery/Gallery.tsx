import type { ReactElement } from 'react';
import { FigureCard } from '../../src/components/figures/FigureCard';
import { createTheme, ThemeContext } from '../../src/theme/theme';
import { GALLERY_ITEMS, getDrawing } from './galleryContent';

const FIGURES_PER_SHEET = 18;
const DEFAULTS = { show: 'atomic-structure', source: 'all', theme: 'light', width: '320' };

type Settings = typeof DEFAULTS;

const CHOICES: Record<keyof Settings, string[]> = {
  show: [
    ...new Set(GALLERY_ITEMS.map(item => item.topicId)),
    ...new Set(GALLERY_ITEMS.map(item => item.figure.kind)),
  ],
  source: ['all', 'notes', 'questions'],
  theme: ['light', 'dark'],
  width: ['320', '390', '760'],
};

/** Shows figures in contact sheets. `show` lists topic ids, figure kinds or ids, comma-separated. */
export function Gallery({ query }: { query: URLSearchParams }): ReactElement {
  const settings: Settings = { ...DEFAULTS, ...Object.fromEntries(query) };
  const theme = createTheme({
    isDark: settings.theme === 'dark',
    isPresenting: false,
    isMotionReduced: true,
  });
  const selectors = settings.show.split(',');
  const items = GALLERY_ITEMS.filter(
    ({ id, topicId, source, figure }) =>
      [id, topicId, figure.kind].some(selector => selectors.includes(selector)) &&
      ['all', source].includes(settings.source),
  );
  const sheets = Array.from({ length: Math.ceil(items.length / FIGURES_PER_SHEET) }, (_, index) =>
    items.slice(index * FIGURES_PER_SHEET, (index + 1) * FIGURES_PER_SHEET),
  );

  return (
    <ThemeContext value={theme}>
      <main style={{ background: theme.colours.background, color: theme.colours.textMuted }}>
        {Object.entries(CHOICES).map(([name, values]) => (
          <nav key={name} aria-label={name}>
            {values.map(value => (
              <a
                key={value}
                href={`?${new URLSearchParams({ ...settings, [name]: value })}`}
                aria-current={settings[name as keyof Settings] === value}
              >
                {value}
              </a>
            ))}
          </nav>
        ))}
        {sheets.map((sheet, index) => (
          <section key={index}>
            {sheet.map(({ id, figure }) => (
              <figure key={id} style={{ width: Number(settings.width) }}>
                <figcaption>{id}</figcaption>
                <FigureCard figure={figure} getDrawing={getDrawing} />
              </figure>
            ))}
          </section>
        ))}
      </main>
    </ThemeContext>
  );
}
