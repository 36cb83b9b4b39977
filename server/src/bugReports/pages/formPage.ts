import Handlebars from 'handlebars';

import {
  type BugReportForm,
  type FieldErrors,
  MAX_DESCRIPTION_LENGTH,
  MAX_DETAIL_LENGTH,
} from '../bugReportForm';
import { renderLayout } from './layout';
import { SUBMISSION_SCRIPT } from './submissionScript';

interface FormPageState {
  form: BugReportForm;
  fieldErrors?: FieldErrors;
  /** Why a valid form was not accepted. */
  formError?: string;
}

const renderForm = Handlebars.compile<FormPageState>(`
{{#*inline "errorAttributes"}}
  {{#if error}}aria-invalid="true" aria-describedby="{{name}}-error"{{/if}}
{{/inline}}
{{#*inline "errorMessage"}}
  {{#if error}}<p class="field-error" id="{{name}}-error" role="alert">{{error}}</p>{{/if}}
{{/inline}}
{{#*inline "field"}}
  <label for="{{name}}">{{label}}</label>
  <input id="{{name}}" name="{{name}}" type="{{type}}" value="{{value}}"
    maxlength="${MAX_DETAIL_LENGTH}" {{> errorAttributes}}>
  {{> errorMessage}}
{{/inline}}

<h1>Something not working?</h1>
<p>Tell us about it, and help make Spritefold better.</p>
<form id="report" method="post" action="/bug-reports">
  <label for="description">What went wrong?</label>
  <textarea id="description" name="description" rows="5" required
    placeholder="What you did, what you expected and what happened instead"
    maxlength="${MAX_DESCRIPTION_LENGTH}"
    {{> errorAttributes name="description" error=fieldErrors.description}}
  >{{form.description}}</textarea>
  {{> errorMessage name="description" error=fieldErrors.description}}
  {{> field name="email" type="email" label="Your email (optional)"
    value=form.email error=fieldErrors.email}}
  {{> field name="appVersion" type="text" label="App version"
    value=form.appVersion error=fieldErrors.appVersion}}
  {{> field name="device" type="text" label="Device" value=form.device error=fieldErrors.device}}
  {{#if formError}}<p class="form-error" role="alert">{{formError}}</p>{{/if}}
  <p class="form-error" id="network-error" role="alert" hidden>
    Not sent. Check your internet connection and try again.
  </p>
  <button>Send report</button>
  <p class="note">Your report holds only what you see here. Your games stay on your phone.</p>
</form>`);

export function renderFormPage(state: FormPageState): string {
  const contentHtml = `${renderForm(state)}<script>${SUBMISSION_SCRIPT}</script>`;
  return renderLayout({ title: 'Report a bug', contentHtml });
}
