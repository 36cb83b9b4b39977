import type { INestApplication } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import helmet from 'helmet';

import { AppModule } from './app.module';
import { SUBMISSION_SCRIPT_SOURCE } from './bugReports/pages/submissionScript';
import type { Environment } from './config/environment';

/** Fits the longest valid bug report, in which a percent-encoded character takes up to 12 bytes. */
const MAX_BODY_SIZE = '80kb';

// Nothing here is private and there are no cookies, so any origin may read the content and frame
// the bug form. The browser preview does both.
const securityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: "'none'",
      baseUri: "'none'",
      connectSrc: "'self'",
      formAction: "'self'",
      scriptSrc: SUBMISSION_SCRIPT_SOURCE,
      styleSrc: "'unsafe-inline'",
    },
  },
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  xFrameOptions: false,
});

export async function startServer(environment: Environment): Promise<INestApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.forRoot(environment.DATABASE_URL),
    { bodyParser: false, cors: { methods: 'GET' }, logger: ['fatal', 'error', 'warn'] },
  );
  app.set('trust proxy', environment.TRUSTED_PROXY_COUNT);
  app.use(securityHeaders);
  app.useBodyParser('urlencoded', { extended: false, limit: MAX_BODY_SIZE });
  await app.listen(environment.PORT, environment.HOST);
  return app;
}
