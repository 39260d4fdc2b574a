import { createRoot } from 'react-dom/client';
import { Gallery } from './Gallery';
import './gallery.css';

const container = document.getElementById('root');
if (!container) {
  throw new Error('gallery.html has no element with id "root".');
}
createRoot(container).render(<Gallery query={new URLSearchParams(location.search)} />);
