import Handlebars from 'handlebars';

import { STYLESHEET } from './stylesheet';

/** Returns a whole page. `contentHtml` is inserted without escaping. */
export const renderLayout = Handlebars.compile<{
  title: string;
  contentHtml: string;
}>(`<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{title}} · Spritefold</title>
    <style>${STYLESHEET}</style>
  </head>
  <body><main>{{{contentHtml}}}</main></body>
</html>`);
