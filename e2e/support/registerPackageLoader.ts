import { register } from 'esbuild-register/dist/node';

import baseTsconfig from '../../tsconfig.base.json';

// Playwright's compiler lacks the decorators that class-validator needs, so esbuild loads packages/.
register({ hookMatcher: (path) => /[\\/]packages[\\/]/.test(path), tsconfigRaw: baseTsconfig });
