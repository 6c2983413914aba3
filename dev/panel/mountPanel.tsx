import { createRoot } from 'react-dom/client';

createRoot(document.getElementById('root')!).render(
  <iframe title="Vanward" src="/" width={390} height={844} />,
);
