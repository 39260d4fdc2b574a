import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { CONTENT_FILES } from '../src/content/contentFiles';
import { createContent } from '../src/content/createContent';
import type { Content } from '../src/types/content';
import { createPreviewServices } from './preview/createPreviewServices';
import { muteNativeDriverNotice } from './preview/muteNativeDriverNotice';
import { repeatNativeLoops } from './preview/repeatNativeLoops';
import { PhoneInsets } from './preview/PhoneInsets';
import './preview/preview.css';

/** Overrides of the content, keyed by the value of the `fault` parameter. */
const CONTENT_FAULTS: Record<string, Partial<Content>> = {
  render: {
    getNote(noteId) {
      throw new Error(`Simulated render failure for noteId ${noteId}`);
    },
  },
  missing: { getNote: () => undefined, getQuestion: () => undefined },
};

async function startPreview(container: HTMLElement): Promise<void> {
  const fault = new URLSearchParams(window.location.search).get('fault') ?? '';
  const content = createContent(CONTENT_FILES);
  // A phone has its fonts from the start, so no screen should have to fetch one.
  document.fonts.forEach(font => void font.load());
  const services = await createPreviewServices(content);
  createRoot(container).render(
    <PhoneInsets>
      <App services={services} content={{ ...content, ...CONTENT_FAULTS[fault] }} />
    </PhoneInsets>,
  );
}

muteNativeDriverNotice();
repeatNativeLoops();
void startPreview(document.getElementById('root') ?? document.body);
