import {
  Body,
  Controller,
  Get,
  Header,
  HttpStatus,
  Inject,
  Post,
  Query,
  Res,
  UseFilters,
  UseGuards,
} from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import type { Response } from 'express';

import { type FormFields, readBugReportForm, validateBugReportForm } from './bugReportForm';
import { BugReportsService } from './bugReports.service';
import { renderConfirmationPage } from './pages/confirmationPage';
import { renderFormPage } from './pages/formPage';
import { SubmissionErrorFilter } from './submissionError.filter';

@Controller('bug-reports')
export class BugReportsController {
  constructor(@Inject(BugReportsService) private readonly bugReportsService: BugReportsService) {}

  /** The app passes `appVersion` and `device` in the query string. */
  @Get('new')
  @Header('Cache-Control', 'no-store')
  showForm(@Query() query: FormFields): string {
    return renderFormPage({ form: readBugReportForm(query) });
  }

  @Post()
  @UseGuards(ThrottlerGuard)
  @UseFilters(SubmissionErrorFilter)
  async submitForm(@Body() body: FormFields, @Res() response: Response): Promise<void> {
    const form = readBugReportForm(body);
    const fieldErrors = validateBugReportForm(form);
    if (fieldErrors) {
      response.status(HttpStatus.BAD_REQUEST).send(renderFormPage({ form, fieldErrors }));
      return;
    }
    await this.bugReportsService.addReport(form);
    response.redirect(HttpStatus.SEE_OTHER, '/bug-reports/sent');
  }

  @Get('sent')
  showConfirmation(): string {
    return renderConfirmationPage();
  }
}
