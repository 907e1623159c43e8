// Vite would fetch each screen as it opens, which fails offline. A phone has them all at hand.
import.meta.glob('../../src/screens/**/*Screen.tsx', { eager: true });
