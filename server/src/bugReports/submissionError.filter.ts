import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import { ThrottlerException } from '@nestjs/throttler';
import type { Request, Response } from 'express';

import { readBugReportForm } from './bugReportForm';
import { renderFormPage } from './pages/formPage';

/** Answers a refused or failed submission with the filled-in form, so that no text is lost. */
@Catch()
export class SubmissionErrorFilter implements ExceptionFilter<Error> {
  private readonly logger = new Logger(SubmissionErrorFilter.name);

  catch(error: Error, host: ArgumentsHost): void {
    const form = readBugReportForm(host.switchToHttp().getRequest<Request>().body);
    const response = host.switchToHttp().getResponse<Response>();

    if (error instanceof ThrottlerException) {
      const formError = 'That’s a lot of reports at once. Please send this one in an hour.';
      response.status(HttpStatus.TOO_MANY_REQUESTS).send(renderFormPage({ form, formError }));
      return;
    }
    this.logger.error(error.message, error.stack);
    const formError = 'We couldn’t save your report. Please send it again in a moment.';
    response.status(HttpStatus.INTERNAL_SERVER_ERROR).send(renderFormPage({ form, formError }));
  }
}
